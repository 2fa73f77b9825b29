import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAssignment } from '../../hooks/queries/useAssignments';
import type { MainScreenProps } from '../../navigation/types';
import { findNextActivity } from '../../utils/activityProgress';
import { AssessmentActivity } from '../attempt/AssessmentActivity';
import { ActivityViewer } from './ActivityViewer';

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

  function openActivity(id: string): void {
    navigation.setParams({ activityId: id });
  }

  function renderFallback(fallback: ReactNode): ReactElement {
    return (
      <StackScreen title={t('viewer.screenTitle')}>
        <ScreenScrollView isNarrow>{fallback}</ScreenScrollView>
      </StackScreen>
    );
  }

  return (
    <QueryBoundary
      query={assignmentQuery}
      skeleton={skeleton}
      renderFallback={renderFallback}
    >
      {assignment => {
        const activity = [
          ...assignment.activities,
          ...assignment.removedActivities,
        ].find(({ id }) => id === activityId);
        if (activity?.type === 'assessment') {
          const nextActivity = findNextActivity(assignment, activityId);
          return (
            <AssessmentActivity
              assignmentId={assignmentId}
              assessmentId={activity.id}
              key={activityId}
              onNext={nextActivity && (() => openActivity(nextActivity.id))}
            />
          );
        }
        return activity ? (
          <ActivityViewer
            key={activityId}
            assignment={assignment}
            activity={activity}
            onOpenActivity={openActivity}
            onFinish={() => navigation.goBack()}
          />
        ) : (
          renderFallback(
            <EmptyState
              icon={SearchX}
              title={t('viewer.removed')}
              message={t('viewer.removedMessage')}
            />,
          )
        );
      }}
    </QueryBoundary>
  );
}
