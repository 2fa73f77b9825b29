import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { ClassSummary, ReviseAssignment } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { describeActivity } from '../../utils/describeActivity';
import { joinDetails } from '../../utils/format';

interface AssignmentCardProps {
  schoolClass: ClassSummary;
  content: ReviseAssignment;
}

export function AssignmentCard({
  schoolClass,
  content: { assignment, activities },
}: AssignmentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = getSubjectTone(schoolClass.subject);
  const assignmentId = assignment.id;

  return (
    <ListCard>
      <ListRow
        title={assignment.title}
        titleTone={tone}
        subtitle={joinDetails(
          schoolClass.name,
          t('revise.activityCount', { count: activities.length }),
        )}
        onPress={() => navigation.navigate('Assignment', { assignmentId })}
      />
      {activities.map(activity => (
        <ListRow
          key={activity.id}
          leading={<ActivityTile type={activity.type} tone={tone} />}
          title={activity.title}
          subtitle={describeActivity(activity)}
          hasChevron={false}
          onPress={() =>
            navigation.navigate('ActivityViewer', {
              assignmentId,
              activityId: activity.id,
            })
          }
        />
      ))}
    </ListCard>
  );
}
