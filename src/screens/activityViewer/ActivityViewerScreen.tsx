import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useAssignment } from '../../hooks/queries/useAssignments';
import type { MainScreenProps } from '../../navigation/types';
import { ActivityViewer } from './ActivityViewer';
import { AssessmentViewer } from './assessment/AssessmentViewer';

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
  const renderFallback = createScreenFallback(t('viewer.screenTitle'));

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
        if (!activity) {
          return renderFallback(
            <EmptyState
              icon={SearchX}
              title={t('viewer.removed')}
              message={t('viewer.removedMessage')}
            />,
          );
        }
        const Viewer =
          activity.type === 'assessment' ? AssessmentViewer : ActivityViewer;
        return (
          <Viewer
            key={activityId}
            assignment={assignment}
            activity={activity}
            onOpenActivity={id => navigation.setParams({ activityId: id })}
          />
        );
      }}
    </QueryBoundary>
  );
}
