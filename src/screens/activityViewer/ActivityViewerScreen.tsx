import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAssignment } from '../../hooks/queries/useAssignments';
import { useReportProgress } from '../../hooks/queries/useProgress';
import type { MainScreenProps } from '../../navigation/types';
import type { ActivityType } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { PrereadContent } from './PrereadContent';
import type { ActivityContentProps } from './types';
import { VideoContent } from './VideoContent';

const CONTENT_BY_TYPE: Record<
  ActivityType,
  ComponentType<ActivityContentProps>
> = {
  video: VideoContent,
  preread: PrereadContent,
  image: PrereadContent,
  link: PrereadContent,
  assessment: PrereadContent,
};

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={200} />
    <SkeletonBlock />
    <SkeletonBlock width="70%" />
  </Skeleton>
);

export function ActivityViewerScreen({
  route,
  navigation,
}: MainScreenProps<'ActivityViewer'>): ReactElement {
  const { t } = useTranslation();
  const { assignmentId, activityId } = route.params;
  const assignmentQuery = useAssignment(assignmentId);
  const reportProgress = useReportProgress(assignmentId, activityId);
  const assignment = assignmentQuery.data;
  const activity = assignment?.activities.find(({ id }) => id === activityId);
  const progress = assignment?.progress.find(
    candidate => candidate.activityId === activityId,
  );
  const isComplete = progress?.percent === 100;
  const Content = activity && CONTENT_BY_TYPE[activity.type];

  function finishActivity(): void {
    if (!isComplete) {
      reportProgress(100);
    }
    navigation.goBack();
  }

  return (
    <StackScreen
      title={activity?.title ?? t('viewer.screenTitle')}
      subtitle={joinDetails(assignment?.schoolClass.name, assignment?.title)}
      actions={
        isComplete && (
          <Badge tone="green" icon={Check} label={t('viewer.completed')} />
        )
      }
      mainAction={
        (isComplete || activity?.type === 'preread') && (
          <Button
            variant="accent"
            label={t('common.done')}
            onPress={finishActivity}
          />
        )
      }
    >
      <QueryBoundary
        query={assignmentQuery}
        skeleton={skeleton}
        renderFallback={fallback => (
          <ScreenScrollView isNarrow>{fallback}</ScreenScrollView>
        )}
      >
        {() =>
          Content ? (
            <Content
              activity={activity}
              progress={progress}
              onProgress={reportProgress}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('viewer.removed')}
              message={t('viewer.removedMessage')}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
