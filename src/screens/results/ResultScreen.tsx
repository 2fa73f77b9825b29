import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptedAnswers } from '../../components/AnswerReview/AcceptedAnswers';
import { AnswerValue } from '../../components/AnswerReview/AnswerValue';
import { PointsBadge } from '../../components/AnswerReview/PointsBadge';
import { QuestionHeader } from '../../components/AnswerReview/QuestionHeader';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useResult } from '../../hooks/queries/useResults';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { MainScreenProps } from '../../navigation/types';
import type { GradedAnswer, Result } from '../../services/api/schema';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/format';
import { FeedbackNote } from './FeedbackNote';
import { ScoreMeter } from './ScoreMeter';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={2 * sizes.field} />
    <SkeletonBlock height={3 * sizes.field} />
    <SkeletonBlock height={3 * sizes.field} />
  </Skeleton>
);

function ScoreCard({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <Card>
      <ScoreMeter result={result} variant="title" />
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          t('assessments.attemptNumber', { number: result.attempt }),
          result.submittedAt && dates.formatDateTime(result.submittedAt),
          result.isLate && t('assessments.late'),
        )}
      </Text>
      <FeedbackNote text={result.feedback} />
    </Card>
  );
}

function GradedAnswerCard({ item }: { item: GradedAnswer }): ReactElement {
  const { t } = useTranslation();
  const { question, value, answerKey } = item;
  const equalsAnswerKey =
    value.length > 0 &&
    value.length === answerKey?.correct.length &&
    answerKey.correct.every(text => value.includes(text));
  return (
    <Card>
      <QuestionHeader
        question={question}
        trailing={
          <PointsBadge points={item.points ?? 0} maxPoints={question.points} />
        }
      />
      <AnswerValue
        label={t('assessments.yourAnswer')}
        question={question}
        value={value}
        tone={equalsAnswerKey ? 'green' : 'neutral'}
      />
      {!equalsAnswerKey && (
        <AcceptedAnswers question={question} answerKey={answerKey} />
      )}
      <FeedbackNote text={item.comment} />
    </Card>
  );
}

export function ResultScreen({
  route,
}: MainScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const query = useResult(route.params.submissionId);
  return (
    <StackScreen
      title={query.data?.title ?? t('assessments.results.result')}
      subtitle={query.data?.schoolClass.name}
    >
      <ScreenScrollView isNarrow>
        <QueryBoundary query={query} skeleton={skeleton}>
          {result => (
            <>
              <ScoreCard result={result} />
              <Section title={t('assessments.results.answers')}>
                {result.answersVisibleAt !== null && (
                  <Banner
                    tone="indigo"
                    icon={EyeOff}
                    message={t('assessments.results.answersLater', {
                      time: dates.formatDateTime(result.answersVisibleAt),
                    })}
                  />
                )}
                {result.items.map(item => (
                  <GradedAnswerCard key={item.question.id} item={item} />
                ))}
              </Section>
            </>
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </StackScreen>
  );
}
