import type {
  AssignmentSummary,
  DueActivity,
  StudentAssignment,
} from '../../src/services/api/schema';
import { buildClass } from './classes';
import { buildActivity } from './plans';

export function buildAssignment(
  overrides: Partial<AssignmentSummary> = {},
): AssignmentSummary {
  return {
    id: 'assignment-1',
    planId: 'plan-1',
    classId: 'class-1',
    title: 'Fractions',
    startDate: '2020-01-06',
    dueAt: '2099-01-08T18:29:00Z',
    ...overrides,
  };
}

export function buildStudentAssignment(
  overrides: Partial<StudentAssignment> = {},
): StudentAssignment {
  return {
    ...buildAssignment(),
    schoolClass: buildClass(),
    objectives: '',
    activities: [buildActivity()],
    exemptActivityIds: [],
    removedActivities: [],
    progress: [],
    ...overrides,
  };
}

export function buildDueActivity(
  overrides: Partial<DueActivity> = {},
): DueActivity {
  return {
    assignment: buildAssignment(),
    schoolClass: buildClass(),
    activity: buildActivity(),
    dueAt: buildAssignment().dueAt,
    percent: 0,
    ...overrides,
  };
}
