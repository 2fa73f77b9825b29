import type {
  AssessmentDetail,
  AssessmentOverview,
  Attempt,
  Gradebook,
  GradebookCell,
  GradebookColumn,
  QuestionDetail,
  Result,
  ReviewedAnswer,
  ScoredSubmission,
  SubmissionReview,
  SubmissionSummary,
} from '../../src/services/api/schema';
import { buildSignInResult } from './accounts';
import { buildClass } from './classes';

const STARTED_AT = '2027-01-11T04:00:00Z';

export function buildQuestion(
  overrides: Partial<QuestionDetail> = {},
): QuestionDetail {
  return {
    id: 'choice',
    assessmentId: 'assessment-1',
    order: 0,
    type: 'mcq',
    prompt: 'How high does the ladder reach?',
    image: null,
    options: [
      { id: 'a', text: '8 m' },
      { id: 'b', text: '12 m' },
    ],
    correct: ['b'],
    tolerance: null,
    points: 2,
    ...overrides,
  };
}

export function buildAssessment(
  overrides: Partial<AssessmentDetail> = {},
): AssessmentDetail {
  return {
    id: 'assessment-1',
    ownerId: buildSignInResult('teacher').memberships[0].id,
    title: 'Right triangles',
    timeLimitMin: 10,
    attemptsAllowed: 1,
    opensAt: null,
    closesAt: null,
    showAnswers: false,
    questionCount: 1,
    maxScore: 2,
    version: 1,
    lastSaveId: null,
    isPublished: false,
    hasAttempts: false,
    questions: [buildQuestion()],
    ...overrides,
  };
}

export function buildAssessmentOverview(
  overrides: Partial<AssessmentOverview> = {},
): AssessmentOverview {
  return {
    ...buildAssessment(),
    schoolClass: buildClass(),
    closesAt: '2027-01-11T18:29:00Z',
    isWithdrawn: false,
    availability: 'open',
    serverTime: STARTED_AT,
    attempts: [],
    results: [],
    ...overrides,
  };
}

function buildSubmission(): SubmissionSummary {
  return {
    id: 'submission-1',
    assessmentId: 'assessment-1',
    assignmentId: 'assignment-1',
    studentId: 'student-1',
    attempt: 1,
    status: 'inProgress',
    startedAt: STARTED_AT,
    deadlineAt: '2027-01-11T04:10:00Z',
    submittedAt: null,
    isConfirmed: false,
    isLate: false,
  };
}

/** An attempt of ten minutes that has just started, with a choice and a numeric question. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    ...buildSubmission(),
    title: 'Right triangles',
    isTimed: true,
    serverTime: STARTED_AT,
    questions: [
      buildQuestion(),
      buildQuestion({
        id: 'number',
        order: 1,
        type: 'numeric',
        prompt: 'How long is the diagonal?',
        options: [],
      }),
    ],
    answers: {},
    revisions: {},
    flaggedQuestionIds: [],
    ...overrides,
  };
}

function buildScoredSubmission(): ScoredSubmission {
  return {
    ...buildSubmission(),
    title: 'Right triangles',
    submittedAt: '2027-01-11T04:08:00Z',
    autoScore: 2,
    manualScore: 1,
    totalScore: 3,
    maxScore: 5,
    percent: 60,
    feedback: '',
  };
}

export function buildResult(overrides: Partial<Result> = {}): Result {
  return {
    ...buildScoredSubmission(),
    status: 'released',
    schoolClass: buildClass(),
    releasedAt: '2027-01-11T09:00:00Z',
    answers: {},
    items: [],
    answersVisibleAt: null,
    ...overrides,
  };
}

export function buildReviewedAnswer(
  overrides: Partial<ReviewedAnswer> = {},
): ReviewedAnswer {
  return {
    question: buildQuestion(),
    answerKey: { correct: ['b'], tolerance: null },
    value: ['b'],
    points: 2,
    comment: '',
    autoPoints: 2,
    isManuallyGraded: false,
    onTimeValue: ['b'],
    onTimeReceivedAt: STARTED_AT,
    lateAnswers: [],
    ...overrides,
  };
}

/** A correct choice, and a long answer of 3 points that waits to be graded. */
export function buildReview(
  overrides: Partial<SubmissionReview> = {},
): SubmissionReview {
  const longAnswer = buildReviewedAnswer({
    question: buildQuestion({
      id: 'long',
      order: 1,
      type: 'long',
      prompt: 'Explain why.',
      options: [],
      points: 3,
    }),
    answerKey: null,
    value: ['The squares add up.'],
    points: null,
    autoPoints: null,
  });
  return {
    ...buildScoredSubmission(),
    status: 'submitted',
    version: 2,
    hasUnseenAnswers: false,
    student: { id: 'student-1', displayName: 'Anaya Rao' },
    answers: {},
    items: [buildReviewedAnswer(), longAnswer],
    attempts: [buildSubmission()],
    recentFeedback: ['Check the units'],
    ...overrides,
  };
}

/** One assessment, and one student for each item of `cells`. */
export function buildGradebook(
  cells: Partial<GradebookCell>[],
  column: Partial<GradebookColumn> = {},
): Gradebook {
  const names = ['Anaya Rao', 'Dev Kapoor'];
  return {
    schoolClass: buildClass(),
    columns: [
      {
        assignmentId: 'assignment-1',
        assessmentId: 'assessment-1',
        ownerId: buildAssessment().ownerId,
        title: 'Right triangles',
        timeLimitMin: 10,
        attemptsAllowed: 1,
        opensAt: STARTED_AT,
        closesAt: '2027-01-11T18:29:00Z',
        isRemoved: false,
        releasableCount: 0,
        heldCount: 0,
        ...column,
      },
    ],
    rows: cells.map((cell, index) => ({
      student: {
        id: `student-${index + 1}`,
        displayName: names[index] ?? `Student ${index + 1}`,
      },
      isEnrolled: true,
      averagePercent: null,
      cells: [
        {
          state: 'submitted',
          submissionId: `submission-${index + 1}`,
          percent: null,
          ...cell,
        },
      ],
    })),
  };
}
