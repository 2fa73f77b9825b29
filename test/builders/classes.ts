import type {
  ClassOverview,
  ClassSummary,
} from '../../src/services/api/schema';

export function buildClass(
  overrides: Partial<ClassSummary> = {},
): ClassSummary {
  return {
    id: 'class-1',
    schoolId: 'school-1',
    name: 'Maths 8A',
    code: '8A',
    grade: '8',
    subject: 'Maths',
    term: 'Term 2',
    ...overrides,
  };
}

export function buildClassOverview(
  overrides: Partial<ClassOverview> = {},
): ClassOverview {
  return {
    schoolClass: buildClass(),
    teachers: [{ id: 'teacher-membership', displayName: 'Meera Iyer' }],
    timetable: [],
    studentCount: 32,
    current: null,
    ...overrides,
  };
}
