import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import type { GradebookRow } from '../../../services/api/schema';
import { spacing, useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatScorePercent } from '../../../utils/scores';
import { type GridMetrics, gridTextProps } from './useGridMetrics';

interface StudentRowProps {
  row: GradebookRow;
  top: number;
  metrics: GridMetrics;
  isSelected: boolean;
}

/** The parts of a row that do not scroll sideways: its background, the name and the average. */
export const StudentRow = memo(function StudentRow({
  row: { student, isEnrolled, averagePercent },
  top,
  metrics: { isCompact, rowHeight, nameWidth },
  isSelected,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = formatScorePercent(averagePercent);
  const enrolmentNote = !isEnrolled && t('gradebook.unenrolled');
  const details = joinDetails(
    enrolmentNote,
    isCompact && t('gradebook.averageValue', { percent }),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(
        student.displayName,
        enrolmentNote,
        t('gradebook.average'),
        percent,
      )}
      style={[
        styles.row,
        { top, height: rowHeight, borderColor: colors.border },
        isSelected && { backgroundColor: colors.highlight },
      ]}
    >
      <View style={[styles.student, { width: nameWidth }]}>
        {!isCompact && <Avatar name={student.displayName} />}
        <View style={styles.name}>
          <Text
            {...gridTextProps}
            variant={isCompact ? 'smallLabel' : 'label'}
            numberOfLines={details ? 1 : 2}
          >
            {student.displayName}
          </Text>
          {details ? (
            <Text {...gridTextProps} variant="caption" color="secondaryText">
              {details}
            </Text>
          ) : null}
        </View>
      </View>
      {!isCompact && (
        <Text {...gridTextProps} variant="label">
          {percent}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  name: { flex: 1 },
});
