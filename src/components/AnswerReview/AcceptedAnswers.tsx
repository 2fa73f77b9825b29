import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerKey, QuestionPrompt } from '../../services/api/schema';
import { AnswerValue } from './AnswerValue';

interface AcceptedAnswersProps {
  question: QuestionPrompt;
  answerKey: AnswerKey | null;
}

/** Renders nothing for a hidden answer key, or for a long answer, which has none. */
export function AcceptedAnswers({
  question,
  answerKey,
}: AcceptedAnswersProps): ReactElement | null {
  const { t } = useTranslation();
  if (!answerKey?.correct.length) {
    return null;
  }
  const { correct, tolerance } = answerKey;
  return (
    <AnswerValue
      tone="green"
      label={t('assessments.correctAnswer', { count: correct.length })}
      question={question}
      value={
        question.type === 'numeric' && tolerance
          ? correct.map(text => `${text} ± ${tolerance}`)
          : correct
      }
    />
  );
}
