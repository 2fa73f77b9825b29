import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useResult } from '../../hooks/queries/useResults';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { MainScreenProps } from '../../navigation/types';
import type { Result } from '../../services/api/schema';
import { sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { FeedbackNote } from './FeedbackNote';
import { GradedAnswerCard } from './GradedAnswerCard';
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

function ResultHeader({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <View style={styles.header}>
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
      </Section>
    </View>
  );
}

export function ResultScreen({
  route,
}: MainScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const query = useResult(route.params.submissionId);
  return (
    <StackScreen
      title={query.data?.title ?? t('assessments.results.result')}
      subtitle={query.data?.schoolClass.name}
    >
      <QueryBoundary
        query={query}
        skeleton={skeleton}
        renderFallback={renderInNarrowScrollView}
      >
        {result => (
          <ScreenList
            isNarrow
            isCard={false}
            header={<ResultHeader result={result} />}
            items={result.items}
            getKey={({ question }) => question.id}
            renderRow={answer => <GradedAnswerCard answer={answer} />}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
});
