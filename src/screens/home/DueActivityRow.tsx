import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { DueBadge } from '../../components/DueBadge';
import { ListRow } from '../../components/ListRow';
import type { DueActivity } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { formatDuration, joinDetails } from '../../utils/format';

export function DueActivityRow({
  dueActivity,
}: {
  dueActivity: DueActivity;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignment, schoolClass, activity, percent } = dueActivity;

  function describeDuration(durationSec: number): string {
    const duration = formatDuration(durationSec * (1 - percent / 100));
    return percent > 0 ? t('home.timeLeft', { duration }) : duration;
  }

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
        t(`common.activityTypes.${activity.type}`),
        activity.durationSec !== null && describeDuration(activity.durationSec),
      )}
      trailing={<DueBadge dueAt={assignment.dueAt} />}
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
