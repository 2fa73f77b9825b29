import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ExpandableList } from '../../components/Report/ExpandableList';
import { ReportCard } from '../../components/Report/ReportCard';
import { Text } from '../../components/Text';
import type { ClassStudentStanding } from '../../services/api/schema';
import { describeRisk } from './riskDescription';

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
            onPress={() => onOpenStudent(standing.student.id)}
          >
            <Text variant="caption" tone="red">
              {describeRisk(standing)}
            </Text>
          </ListRow>
        ))}
      </ExpandableList>
    </ReportCard>
  );
}
