import { v4 as generateUuid } from 'uuid';

import type {
  AssessmentDetail,
  QuestionContent,
  QuestionDetail,
  QuestionOption,
  QuestionType,
} from '../../services/api/schema';
import { isChoiceType } from '../../utils/questions';

export const QUESTION_TYPES: QuestionType[] = [
  'mcq',
  'multi',
  'short',
  'numeric',
  'long',
];
export const MAX_QUESTION_COUNT = 100;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;
const INITIAL_OPTION_COUNT = 4;

export interface QuestionDraft extends Omit<
  QuestionDetail,
  'assessmentId' | 'order'
> {
  /** The answer key from before the last change between a choice and a typed answer. */
  inactiveAnswerKey?: string[];
}

export interface AssessmentDraft extends Pick<
  AssessmentDetail,
  'timeLimitMin' | 'attemptsAllowed' | 'opensAt' | 'closesAt' | 'showAnswers'
> {
  questions: QuestionDraft[];
}

export function createAssessmentDraft({
  timeLimitMin,
  attemptsAllowed,
  opensAt,
  closesAt,
  showAnswers,
  questions,
}: AssessmentDetail): AssessmentDraft {
  return {
    timeLimitMin,
    attemptsAllowed,
    opensAt,
    closesAt,
    showAnswers,
    questions,
  };
}

export function createOption(): QuestionOption {
  return { id: generateUuid(), text: '' };
}

export function createQuestionDraft(
  type: QuestionType,
  points = 1,
): QuestionDraft {
  return {
    id: generateUuid(),
    type,
    prompt: '',
    image: null,
    options: Array.from({ length: INITIAL_OPTION_COUNT }, createOption),
    correct: [],
    tolerance: null,
    points,
  };
}

export function copyQuestion(question: QuestionDraft): QuestionDraft {
  return { ...question, id: generateUuid() };
}

/** Keeps the options and accepted answers that `type` does not use, for a change back. */
export function changeQuestionType(
  question: QuestionDraft,
  type: QuestionType,
): QuestionDraft {
  const [correct, inactiveAnswerKey] =
    isChoiceType(type) === isChoiceType(question.type)
      ? [question.correct, question.inactiveAnswerKey]
      : [question.inactiveAnswerKey ?? [], question.correct];
  return {
    ...question,
    type,
    options:
      question.options.length > 0
        ? question.options
        : createQuestionDraft(type).options,
    correct: type === 'mcq' ? correct.slice(0, 1) : correct,
    inactiveAnswerKey,
  };
}

/** Leaves out blank options and answers, and whatever the question's type does not use. */
export function buildQuestionContent(question: QuestionDraft): QuestionContent {
  const { id, type, prompt, points } = question;
  const options = isChoiceType(type)
    ? question.options.filter(({ text }) => text.trim())
    : [];
  const correct = question.correct.filter(item =>
    isChoiceType(type)
      ? options.some(option => option.id === item)
      : item.trim(),
  );
  return {
    id,
    type,
    prompt,
    points,
    options,
    imageId: question.image?.id,
    correct: type === 'long' ? [] : correct,
    tolerance: type === 'numeric' ? question.tolerance : null,
  };
}

/** Whether removing `question` loses nothing that the teacher entered. */
export function isQuestionBlank(question: QuestionDraft): boolean {
  const { prompt, options, correct, imageId } = buildQuestionContent(question);
  return (
    !prompt.trim() && options.length === 0 && correct.length === 0 && !imageId
  );
}
