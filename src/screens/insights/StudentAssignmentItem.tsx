import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassTile } from '../../components/ClassTile';
import { ListRow } from '../../components/ListRow';
import { describeCompletion } from '../../components/Report/reportFormats';
import { useHasColumns } from '../../components/Report/useHasColumns';
import { ScoreBadge } from '../../components/ScoreBadge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { StudentAssignmentRow } from '../../services/api/schema';
import { radii, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';
import { formatScorePercent } from '../../utils/scores';

/** One assignment of a student, with their results in it. */
export function StudentAssignmentItem({
  row,
}: {
  row: StudentAssignmentRow;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasColumns = useHasColumns();
  const dates = useDateFormatter();
  const { assignment, schoolClass, performance, results } = row;

  return (
    <View style={hasColumns && styles.columns}>
      <View style={hasColumns && styles.column}>
        <ListRow
          leading={<ClassTile schoolClass={schoolClass} />}
          title={assignment.title}
          subtitle={joinDetails(
            dates.formatDate(assignment.startDate),
            describeCompletion(performance),
            schoolClass.name,
          )}
        />
      </View>
      {results.length > 0 && (
        <View
          style={
            hasColumns
              ? styles.column
              : [styles.inset, { backgroundColor: colors.background }]
          }
        >
          {results.map(result => (
            <ListRow
              key={result.submissionId}
              title={result.title}
              subtitle={t('insights.classAverage', {
                percent: formatScorePercent(result.classAveragePercent),
              })}
              trailing={<ScoreBadge percent={result.percent} />}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  column: { flex: 1 },
  inset: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
