import type { Progress } from '../../src/services/api/schema';

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    assignmentId: 'assignment-1',
    activityId: 'activity-1',
    studentId: 'student-membership',
    percent: 100,
    completedAt: null,
    playedRanges: [],
    positionSec: 0,
    ...overrides,
  };
}
