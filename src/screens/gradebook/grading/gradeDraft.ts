import type {
  AnswerGrade,
  GradeSave,
  ReviewedAnswer,
  SubmissionReview,
} from '../../../services/api/schema';
import { isAnswered } from '../../../utils/questions';
import { sumPoints } from '../../../utils/scores';

/** The teacher's unsaved edits of one submission. What is absent stays as it was saved. */
export interface GradeDraft {
  feedback?: string;
  grades?: Partial<Record<string, AnswerGrade>>;
}

/** A long answer that was left blank starts at 0 points. */
export function getGrade(item: ReviewedAnswer, draft: GradeDraft): AnswerGrade {
  const questionId = item.question.id;
  const defaultPoints =
    item.question.type === 'long' && !isAnswered(item.value) ? 0 : null;
  return (
    draft.grades?.[questionId] ?? {
      questionId,
      points: item.isManuallyGraded ? item.points : defaultPoints,
      comment: item.comment,
    }
  );
}

/** Returns the points that count, or null while a long answer has none. */
export function getPoints(
  item: ReviewedAnswer,
  draft: GradeDraft,
): number | null {
  const { points } = getGrade(item, draft);
  return points === null ? item.autoPoints : Number(points);
}

/** Returns the sum of the points of `items`, or null while one of them has none. */
export function calculateScore(
  items: ReviewedAnswer[],
  draft: GradeDraft,
): number | null {
  const points = items.map(item => getPoints(item, draft));
  return points.every(value => value !== null) ? sumPoints(points) : null;
}

export function buildGradeSave(
  review: SubmissionReview,
  draft: GradeDraft,
): GradeSave {
  return {
    version: review.version,
    feedback: draft.feedback ?? review.feedback,
    answers: review.items.map(item => getGrade(item, draft)),
  };
}
