import type {
  AssessmentAverage,
  AssignmentReadiness,
  ClassReport,
  ClassStudentStanding,
  ComparisonRow,
  PerformanceDashboard,
  PerformanceSummary,
  QuestionAccuracy,
  StudentReport,
  TeacherUsage,
  UsageSummary,
} from '../../src/services/api/schema';
import { buildAssignment } from './assignments';
import { buildClass } from './classes';

const DATE_RANGE = { startDate: '2027-01-04', endDate: '2027-01-09' };
const PERFORMANCE = { averagePercent: 71.4, completionPercent: 84.2 };
const USAGE_COUNTS = {
  plansCreated: 2,
  sessionsRun: 9,
  assessmentsGraded: 31,
  activeDays: 5,
};

export function buildSummary(
  overrides: Partial<PerformanceSummary> = {},
): PerformanceSummary {
  return {
    dateRange: { ...DATE_RANGE, interval: 'week' },
    performance: PERFORMANCE,
    averageChange: null,
    completionChange: null,
    trend: [{ ...DATE_RANGE, performance: PERFORMANCE }],
    ...overrides,
  };
}

export function buildComparisonRow(
  name: string,
  overrides: Partial<ComparisonRow> = {},
): ComparisonRow {
  return {
    id: name,
    name,
    studentCount: 812,
    performance: { averagePercent: 76.8, completionPercent: 90.1 },
    schoolClass: null,
    teachers: [],
    ...overrides,
  };
}

export function buildDashboard(
  rows: ComparisonRow[] = [],
  summary = buildSummary(),
): PerformanceDashboard {
  const level = rows[0]?.schoolClass ? 'class' : 'school';
  return {
    summary,
    subjects: [],
    comparison: { level, studentCount: 2140, rows },
  };
}

export function buildUsageSummary(): UsageSummary {
  return {
    dateRange: { ...DATE_RANGE, interval: 'week' },
    totals: USAGE_COUNTS,
    changes: null,
    trend: [{ ...DATE_RANGE, counts: USAGE_COUNTS }],
  };
}

export function buildTeacherUsage(
  overrides: Partial<TeacherUsage> = {},
): TeacherUsage {
  return {
    id: 'teacher-1',
    name: 'Meera Iyer',
    schoolName: 'Riverside School',
    status: 'active',
    lastActiveDate: null,
    ...USAGE_COUNTS,
    ...overrides,
  };
}

export function buildStanding(
  overrides: Partial<ClassStudentStanding> = {},
): ClassStudentStanding {
  return {
    student: { id: 'student-1', displayName: 'Anaya Rao' },
    performance: { averagePercent: 41, completionPercent: 30 },
    dueCompletionPercent: 45,
    missedAssessmentCount: 0,
    riskReasons: [],
    isEnrolled: true,
    ...overrides,
  };
}

export function buildAssessmentAverage(title: string): AssessmentAverage {
  return {
    assignmentId: 'assignment-1',
    assessmentId: title,
    title,
    startDate: DATE_RANGE.startDate,
    resultCount: 3,
    averagePercent: 65,
    distribution: [0, 0, 0, 0, 0, 0, 3, 0, 0, 0],
  };
}

export function buildClassReport(
  overrides: Partial<ClassReport> = {},
): ClassReport {
  return {
    schoolClass: buildClass(),
    summary: buildSummary(),
    atRisk: { count: 0, change: null },
    studentCount: 1,
    students: [buildStanding()],
    assessments: [],
    distribution: [],
    ...overrides,
  };
}

export function buildQuestionAccuracy(
  overrides: Partial<QuestionAccuracy> = {},
): QuestionAccuracy {
  return {
    questionId: 'question-1',
    number: 1,
    prompt: 'Which side is the hypotenuse?',
    accuracyPercent: 35,
    commonestWrongAnswer: { text: 'The base', studentCount: 9 },
    ...overrides,
  };
}

export function buildStudentReport(): StudentReport {
  const result = {
    submissionId: 'submission-1',
    title: 'Right triangles',
    percent: 40,
    classAveragePercent: 65,
  };
  return {
    standing: buildStanding(),
    classes: [buildClass()],
    summary: buildSummary(),
    assignments: [
      {
        assignment: buildAssignment(),
        schoolClass: buildClass(),
        performance: PERFORMANCE,
        results: [result],
      },
    ],
  };
}

export function buildReadiness(
  overrides: Partial<AssignmentReadiness> = {},
): AssignmentReadiness {
  return {
    assignment: buildAssignment(),
    studentCount: 31,
    finishedCount: 30,
    inProgress: [],
    notStarted: [{ id: 'student-2', displayName: 'Dev Kapoor' }],
    mostMissedQuestion: buildQuestionAccuracy(),
    reminderSentAt: null,
    ...overrides,
  };
}
