import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptedAnswers } from '../../components/AnswerReview/AcceptedAnswers';
import { AnswerValue } from '../../components/AnswerReview/AnswerValue';
import { QuestionHeader } from '../../components/AnswerReview/QuestionHeader';
import { Card } from '../../components/Card';
import { ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { QuestionDetail } from '../../services/api/schema';

/** The questions with their answers, for a teacher who reads and does not edit. */
export function AnswerKeyList({
  questions,
}: {
  questions: QuestionDetail[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView isNarrow>
      <Section title={t('assessmentBuilder.questions')}>
        <Text variant="caption" color="secondaryText">
          {t(
            questions.length > 0
              ? 'assessmentBuilder.readOnlyHint'
              : 'assessmentBuilder.empty',
          )}
        </Text>
        {questions.map(question => (
          <Card key={question.id}>
            <QuestionHeader question={question} />
            {question.options.length > 0 && (
              <AnswerValue
                question={question}
                value={question.options.map(({ id }) => id)}
              />
            )}
            <AcceptedAnswers question={question} answerKey={question} />
          </Card>
        ))}
      </Section>
    </ScreenScrollView>
  );
}
