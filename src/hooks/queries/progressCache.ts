import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import type {
  AssignmentProgress,
  ClassOverview,
  DueActivity,
  Progress,
  StudentAssignment,
  SubmissionSummary,
} from '../../services/api/schema';
import { countRequiredActivities } from '../../utils/activityProgress';
import { assignmentKeys } from './useAssignments';
import { classKeys } from './useClasses';

function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueryData<InfiniteData<{ items: Item[] }>>(
    queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: updateItems(page.items),
        })),
      },
  );
}

function cacheCompletion(
  queryClient: QueryClient,
  assignment: StudentAssignment,
): void {
  const { completedCount, requiredCount } = countRequiredActivities(assignment);
  if (requiredCount === 0) {
    return;
  }
  updatePages<AssignmentProgress>(
    queryClient,
    assignmentKeys.byClass(assignment.classId),
    items =>
      items.map(item =>
        item.assignment.id === assignment.id
          ? { ...item, completedCount, requiredCount }
          : item,
      ),
  );
  const completionPercent =
    Math.round((1000 * completedCount) / requiredCount) / 10;
  queryClient.setQueryData<ClassOverview[]>(classKeys.list(), overviews =>
    overviews?.map(overview =>
      overview.current?.assignment.id === assignment.id
        ? { ...overview, current: { ...overview.current, completionPercent } }
        : overview,
    ),
  );
}

/** Shows `progress` on every loaded screen until the server has received it. */
export function cacheProgress(
  queryClient: QueryClient,
  progress: Progress,
): void {
  const { assignmentId, activityId, percent } = progress;
  const assignment = queryClient.setQueryData<StudentAssignment>(
    assignmentKeys.detail(assignmentId),
    cached =>
      cached && {
        ...cached,
        progress: [
          ...cached.progress.filter(other => other.activityId !== activityId),
          progress,
        ],
      },
  );
  updatePages<DueActivity>(queryClient, assignmentKeys.dueActivities(), items =>
    items
      .map(item =>
        item.assignment.id === assignmentId && item.activity.id === activityId
          ? { ...item, percent }
          : item,
      )
      .filter(item => item.percent < 100),
  );
  if (assignment && percent === 100) {
    cacheCompletion(queryClient, assignment);
  }
}

/** Completes the activity of `attempt`, which the student has submitted or whose time is up. */
export function cacheAttemptCompletion(
  queryClient: QueryClient,
  attempt: SubmissionSummary,
): void {
  cacheProgress(queryClient, {
    assignmentId: attempt.assignmentId,
    activityId: attempt.assessmentId,
    studentId: attempt.studentId,
    percent: 100,
    completedAt: new Date().toISOString(),
    playedRanges: [],
    positionSec: 0,
  });
}
