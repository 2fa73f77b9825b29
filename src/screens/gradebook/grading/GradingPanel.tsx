import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';
import { listCellsToGrade } from '../selection';
import { CellDetails, type CellDetailsProps } from './CellDetails';
import { OverrideButton } from './OverrideButton';

/** `CellDetails` under a header of its own, for the pane beside the grid. */
export function GradingPanel(props: CellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { gradebook, located, onOverride } = props;
  const { row, column, cell } = located;
  const toGradeCount = listCellsToGrade(gradebook).length;
  return (
    <>
      <View style={styles.header}>
        <Avatar name={row.student.displayName} />
        <View style={styles.titles}>
          <Text role="heading" variant="label" numberOfLines={2}>
            {row.student.displayName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {column.title}
          </Text>
        </View>
        {toGradeCount > 0 && !hasLargeText && (
          <Badge label={t('gradebook.toGrade', { count: toGradeCount })} />
        )}
        {cell.submissionId !== null && (
          <OverrideButton located={located} onPress={onOverride} />
        )}
      </View>
      <CellDetails {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
