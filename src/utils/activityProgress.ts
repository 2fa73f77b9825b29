import type {
  ActivityDetail,
  AssignmentProgress,
  Progress,
  StudentAssignment,
} from '../services/api/schema';

export function findProgress(
  progress: Progress[],
  activityId: string,
): Progress | undefined {
  return progress.find(candidate => candidate.activityId === activityId);
}

/** An assignment that an earlier version of the app stored lacks `exemptActivityIds`. */
function listRequiredActivities({
  activities,
  exemptActivityIds = [],
}: StudentAssignment): ActivityDetail[] {
  return activities.filter(
    ({ id, phase }) => phase === 'home' && !exemptActivityIds.includes(id),
  );
}

export function isActivityComplete(
  assignment: StudentAssignment,
  activityId: string,
): boolean {
  return findProgress(assignment.progress, activityId)?.percent === 100;
}

export function countRequiredActivities(
  assignment: StudentAssignment,
): Omit<AssignmentProgress, 'assignment'> {
  const activities = listRequiredActivities(assignment);
  return {
    requiredCount: activities.length,
    completedCount: activities.filter(({ id }) =>
      isActivityComplete(assignment, id),
    ).length,
  };
}

/** Returns the first incomplete required activity or, failing that, the first incomplete activity. */
export function findIncompleteActivity(
  assignment: StudentAssignment,
): ActivityDetail | undefined {
  return [...listRequiredActivities(assignment), ...assignment.activities].find(
    ({ id }) => !isActivityComplete(assignment, id),
  );
}

export function findNextActivity(
  { activities }: StudentAssignment,
  activityId: string,
): ActivityDetail | undefined {
  const index = activities.findIndex(({ id }) => id === activityId);
  return index === -1 ? undefined : activities[index + 1];
}
