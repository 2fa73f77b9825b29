import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ExpandableList } from '../../components/Report/ExpandableList';
import { ReportCard } from '../../components/Report/ReportCard';
import type { ClassStudentStanding } from '../../services/api/schema';
import { spacing } from '../../theme';
import {
  describeMissedAssessments,
  describeRiskReasons,
} from './riskDescription';

interface AtRiskCardProps {
  students: ClassStudentStanding[];
  onOpenStudent: (studentId: string) => void;
}

/** Sorts the students with both reasons first, and then by ascending average. */
function compareUrgency(
  first: ClassStudentStanding,
  second: ClassStudentStanding,
): number {
  return (
    second.riskReasons.length - first.riskReasons.length ||
    (first.performance.averagePercent ?? 0) -
      (second.performance.averagePercent ?? 0)
  );
}

export function AtRiskCard({
  students,
  onOpenStudent,
}: AtRiskCardProps): ReactElement {
  const { t } = useTranslation();
  const atRiskStudents = students
    .filter(standing => standing.riskReasons.length > 0)
    .sort(compareUrgency);

  return (
    <ReportCard title={t('insights.risk.title')}>
      <ExpandableList
        collapsedCount={3}
        gap={0}
        emptyIcon={Check}
        emptyMessage={t('insights.risk.empty')}
      >
        {atRiskStudents.map(standing => (
          <ListRow
            key={standing.student.id}
            leading={<Avatar name={standing.student.displayName} />}
            title={standing.student.displayName}
            subtitle={describeMissedAssessments(standing)}
            onPress={() => onOpenStudent(standing.student.id)}
          >
            <View style={styles.badges}>
              {describeRiskReasons(standing).map(reason => (
                <View key={reason} style={styles.badge}>
                  <Badge label={reason} tone="red" />
                </View>
              ))}
            </View>
          </ListRow>
        ))}
      </ExpandableList>
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  badge: { maxWidth: '100%' },
});
