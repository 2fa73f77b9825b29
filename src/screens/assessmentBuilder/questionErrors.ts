import i18next from 'i18next';

import type {
  AssessmentDetail,
  QuestionContent,
} from '../../services/api/schema';
import { isNumber } from '../../utils/numbers';
import { isChoiceType } from '../../utils/questions';
import {
  buildQuestionContent,
  MIN_OPTION_COUNT,
  type QuestionDraft,
} from './assessmentDraft';

type QuestionErrors = Partial<Record<'prompt' | 'answerKey', string>>;

function findAnswerKeyError({
  type,
  options,
  correct,
}: QuestionContent): string | undefined {
  if (isChoiceType(type) && options.length < MIN_OPTION_COUNT) {
    return i18next.t('assessmentBuilder.missing.options');
  }
  if (type !== 'long' && correct.length === 0) {
    return i18next.t(
      isChoiceType(type)
        ? 'assessmentBuilder.missing.correctOption'
        : 'assessmentBuilder.missing.answer',
    );
  }
  if (type === 'numeric' && !correct.every(isNumber)) {
    return i18next.t('assessmentBuilder.missing.number');
  }
  return undefined;
}

/** Returns what keeps `question` from being published. */
export function findQuestionErrors(question: QuestionDraft): QuestionErrors {
  return {
    prompt: question.prompt.trim()
      ? undefined
      : i18next.t('assessmentBuilder.missing.prompt'),
    answerKey: findAnswerKeyError(buildQuestionContent(question)),
  };
}

export function findFirstQuestionError(
  question: QuestionDraft,
): string | undefined {
  const { prompt, answerKey } = findQuestionErrors(question);
  return prompt ?? answerKey;
}

export function isAssessmentComplete({ questions }: AssessmentDetail): boolean {
  return (
    questions.some(({ points }) => points > 0) &&
    !questions.some(findFirstQuestionError)
  );
}
