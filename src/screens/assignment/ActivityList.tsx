import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PhaseBadge } from '../../components/PhaseBadge';
import type { ActivitySummary, Progress } from '../../services/api/schema';
import { findProgress } from '../../utils/activityProgress';
import { describeActivity } from '../../utils/describeActivity';

export interface ActivityListProps {
  activities: ActivitySummary[];
  progress?: Progress[];
  currentActivityId?: string;
  onOpenActivity: (activityId: string) => void;
}

export function ActivityList({
  activities,
  progress = [],
  currentActivityId,
  onOpenActivity,
}: ActivityListProps): ReactElement {
  const { t } = useTranslation();

  function renderRow(activity: ActivitySummary): ReactElement {
    const percent = findProgress(progress, activity.id)?.percent;
    const isCurrent = activity.id === currentActivityId;
    return (
      <ListRow
        key={activity.id}
        leading={<ActivityTile type={activity.type} />}
        title={activity.title}
        titleTone={isCurrent ? 'indigo' : undefined}
        subtitle={
          isCurrent ? t('study.current') : describeActivity(activity, percent)
        }
        trailing={
          percent === 100 ? (
            <Badge tone="green" icon={Check} label={t('study.done')} />
          ) : (
            <PhaseBadge phase={activity.phase} />
          )
        }
        hasChevron={false}
        onPress={() => onOpenActivity(activity.id)}
      />
    );
  }

  return <ListCard>{activities.map(renderRow)}</ListCard>;
}
