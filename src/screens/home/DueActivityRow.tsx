import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActivityTile } from '../../components/ActivityTile';
import { DueBadge } from '../../components/DueBadge';
import { ListRow } from '../../components/ListRow';
import type { DueActivity } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { describeActivity } from '../../utils/describeActivity';
import { joinDetails } from '../../utils/format';

export function getDueActivityKey({
  assignment,
  activity,
}: DueActivity): string {
  return `${assignment.id}:${activity.id}`;
}

export function DueActivityRow({
  dueActivity,
}: {
  dueActivity: DueActivity;
}): ReactElement {
  const navigation = useNavigation();
  const { assignment, schoolClass, activity, percent, dueAt } = dueActivity;

  return (
    <ListRow
      leading={
        <ActivityTile
          type={activity.type}
          tone={getSubjectTone(schoolClass.subject)}
        />
      }
      title={activity.title}
      subtitle={joinDetails(
        schoolClass.subject,
        describeActivity(activity, percent),
      )}
      trailing={<DueBadge dueAt={dueAt} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate('ActivityViewer', {
          assignmentId: assignment.id,
          activityId: activity.id,
        })
      }
    />
  );
}
