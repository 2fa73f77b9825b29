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

interface FixedColumnProps {
  rows: GradebookRow[];
  metrics: GridMetrics;
}

/** Draws the rules and the selected row behind the columns, so that selecting re-renders no column but two. */
export function RowBackgrounds({
  rows,
  metrics,
  selectedStudentId,
}: FixedColumnProps & { selectedStudentId: string | undefined }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      {rows.map(({ student }) => (
        <View
          key={student.id}
          style={[
            styles.background,
            { height: metrics.rowHeight, borderColor: colors.border },
            student.id === selectedStudentId && {
              backgroundColor: colors.highlight,
            },
          ]}
        />
      ))}
    </View>
  );
}

export const NameColumn = memo(function NameColumn({
  rows,
  metrics,
}: FixedColumnProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ width: metrics.nameWidth }}>
      {rows.map(({ student, isEnrolled, averagePercent }) => {
        const details = joinDetails(
          !isEnrolled && t('gradebook.unenrolled'),
          metrics.isCompact &&
            t('gradebook.averageValue', {
              percent: formatScorePercent(averagePercent),
            }),
        );
        return (
          <View
            key={student.id}
            style={[styles.name, { height: metrics.rowHeight }]}
          >
            {!metrics.isCompact && <Avatar name={student.displayName} />}
            <View style={styles.nameText}>
              <Text
                {...gridTextProps}
                variant={metrics.isCompact ? 'smallLabel' : 'label'}
                numberOfLines={details ? 1 : 2}
              >
                {student.displayName}
              </Text>
              {details ? (
                <Text
                  {...gridTextProps}
                  variant="caption"
                  color="secondaryText"
                >
                  {details}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
});

export const AverageColumn = memo(function AverageColumn({
  rows,
  metrics,
}: FixedColumnProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={{ width: metrics.averageWidth }}>
      {rows.map(({ student, averagePercent }) => {
        const percent = formatScorePercent(averagePercent);
        return (
          <View
            key={student.id}
            accessible
            aria-label={joinDetails(
              student.displayName,
              t('gradebook.average'),
              percent,
            )}
            style={[styles.average, { height: metrics.rowHeight }]}
          >
            <Text {...gridTextProps} variant="label" align="right">
              {percent}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  background: { borderBottomWidth: 1 },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  nameText: { flex: 1 },
  average: { justifyContent: 'center', paddingRight: spacing.lg },
});
