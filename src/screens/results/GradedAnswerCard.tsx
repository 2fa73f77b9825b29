import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AcceptedAnswers } from '../../components/AnswerReview/AcceptedAnswers';
import { AnswerValue } from '../../components/AnswerReview/AnswerValue';
import { PointsBadge } from '../../components/AnswerReview/PointsBadge';
import { QuestionHeader } from '../../components/AnswerReview/QuestionHeader';
import { Card } from '../../components/Card';
import type { GradedAnswer } from '../../services/api/schema';
import { spacing } from '../../theme';
import { FeedbackNote } from './FeedbackNote';

export function GradedAnswerCard({
  answer: { question, value, answerKey, points, comment },
}: {
  answer: GradedAnswer;
}): ReactElement {
  const { t } = useTranslation();
  const equalsAnswerKey =
    value.length > 0 &&
    value.length === answerKey?.correct.length &&
    answerKey.correct.every(text => value.includes(text));
  const hasFullPoints = question.points > 0 && points === question.points;
  return (
    <Card style={styles.card}>
      <QuestionHeader
        question={question}
        trailing={
          <PointsBadge points={points ?? 0} maxPoints={question.points} />
        }
      />
      <AnswerValue
        label={t('assessments.yourAnswer')}
        question={question}
        value={value}
        tone={equalsAnswerKey || hasFullPoints ? 'green' : 'neutral'}
      />
      {!equalsAnswerKey && (
        <AcceptedAnswers question={question} answerKey={answerKey} />
      )}
      <FeedbackNote text={comment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
