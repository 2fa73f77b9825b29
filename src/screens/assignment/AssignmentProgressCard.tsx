import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ProgressCard } from '../../components/ProgressCard';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { StudentAssignment } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { countRequiredActivities } from '../../utils/activityProgress';
import { AssignmentStatusBadge } from './AssignmentStatusBadge';

export function AssignmentProgressCard({
  assignment,
}: {
  assignment: StudentAssignment;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { completedCount, requiredCount } = countRequiredActivities(assignment);

  if (requiredCount === 0) {
    return (
      <Card>
        <Text color="secondaryText">
          {t(
            assignment.activities.some(({ phase }) => phase === 'home')
              ? 'study.notRequired'
              : 'study.noHomeActivitiesMessage',
          )}
        </Text>
      </Card>
    );
  }
  return (
    <ProgressCard
      title={t('study.doneCount', { completedCount, requiredCount })}
      trailing={
        <AssignmentStatusBadge
          assignment={assignment}
          completedCount={completedCount}
          requiredCount={requiredCount}
        />
      }
      percent={(100 * completedCount) / requiredCount}
      tone={getSubjectTone(assignment.schoolClass.subject)}
      caption={t('classes.detail.due', {
        date: dates.formatDateTime(assignment.dueAt),
      })}
    />
  );
}
