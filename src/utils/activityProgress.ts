import type {
  ActivityDetail,
  Progress,
  StudentAssignment,
} from '../services/api/schema';

export function findProgress(
  progress: Progress[],
  activityId: string,
): Progress | undefined {
  return progress.find(candidate => candidate.activityId === activityId);
}

export function listHomeActivities({
  activities,
}: StudentAssignment): ActivityDetail[] {
  return activities.filter(({ phase }) => phase === 'home');
}

export function isActivityComplete(
  assignment: StudentAssignment,
  activityId: string,
): boolean {
  return findProgress(assignment.progress, activityId)?.percent === 100;
}

export function countCompletedHomeActivities(
  assignment: StudentAssignment,
): number {
  return listHomeActivities(assignment).filter(({ id }) =>
    isActivityComplete(assignment, id),
  ).length;
}

/** Returns the first incomplete home activity or, failing that, the first incomplete activity. */
export function findIncompleteActivity(
  assignment: StudentAssignment,
): ActivityDetail | undefined {
  return [...listHomeActivities(assignment), ...assignment.activities].find(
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
