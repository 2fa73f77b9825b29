import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { spacing } from '../../../theme';
import { type LocatedCell } from '../selection';
import { OverrideSheet } from './OverrideSheet';

interface CellDetailsProps {
  located: LocatedCell;
  toGradeCount: number;
  /** The open submission, or null if the student has none. */
  children: ReactElement | null;
}

export function CellDetails({
  located,
  toGradeCount,
  children,
}: CellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const overrideSheet = useDisclosure();
  const { row, column, cell } = located;
  const overrideAction = {
    icon: ClockPlus,
    label: t('gradebook.override.title'),
    onPress: overrideSheet.open,
  };
  const canOverride = row.isEnrolled && !column.isRemoved;
  return (
    <>
      <View style={styles.header}>
        <Avatar name={row.student.displayName} />
        <View style={styles.titles}>
          <Text role="heading" variant="label" numberOfLines={1}>
            {row.student.displayName}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {column.title}
          </Text>
        </View>
        {toGradeCount > 0 && (
          <Badge label={t('gradebook.remaining', { count: toGradeCount })} />
        )}
        {canOverride && children && <IconButton {...overrideAction} />}
      </View>
      {children ?? (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon={Hourglass}
            title={t(`gradebook.states.${cell.state}`)}
            message={t('gradebook.noAttemptMessage')}
          >
            {canOverride && <Button {...overrideAction} variant="secondary" />}
          </EmptyState>
        </ScrollView>
      )}
      {overrideSheet.isOpen && (
        <OverrideSheet located={located} onClose={overrideSheet.close} />
      )}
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
  empty: { flexGrow: 1 },
});
