import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerValue } from '../../../components/AnswerReview/AnswerValue';
import { QuestionHeader } from '../../../components/AnswerReview/QuestionHeader';
import { Badge } from '../../../components/Badge';
import { ChoiceField } from '../../../components/ChoiceField';
import { FormScrollView } from '../../../components/FormScrollView';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { StickyFooter } from '../../../components/StickyFooter';
import { Text } from '../../../components/Text';
import { useReview } from '../../../hooks/queries/useReviews';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { SubmissionReview } from '../../../services/api/schema';
import { sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';
import { formatScore } from '../../../utils/scores';
import { AnswerGraders } from './AnswerGraders';
import { FeedbackField } from './FeedbackField';
import { GradeActions } from './GradeActions';
import type { GradeDraft } from './gradeDraft';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock width="70%" />
    <SkeletonBlock height={2 * sizes.field} />
    <SkeletonBlock height={sizes.field} />
  </Skeleton>
);

interface GraderProps {
  draft: GradeDraft;
  onChange: (draft: GradeDraft) => void;
  onSaved: () => void;
  onSelectAttempt: (submissionId: string) => void;
  onNext: (() => void) | undefined;
}

function StatusBadges({ review }: { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <View style={styles.badges}>
      <Text variant="caption" color="secondaryText">
        {review.submittedAt
          ? t('gradebook.submittedAt', {
              time: dates.formatDateTime(review.submittedAt),
            })
          : t('gradebook.inProgressUntil', {
              time: dates.formatDateTime(review.deadlineAt),
            })}
      </Text>
      {review.isLate && (
        <Badge tone="amber" icon={Clock} label={t('assessments.late')} />
      )}
      {review.status === 'released' && (
        <Badge
          tone="green"
          icon={Send}
          label={joinDetails(
            t('gradebook.states.released'),
            formatScore(review.totalScore, review.maxScore),
          )}
        />
      )}
    </View>
  );
}

function GradeForm({
  review,
  draft,
  onChange,
  onSaved,
  onSelectAttempt,
  onNext,
}: GraderProps & { review: SubmissionReview }): ReactElement {
  const { t } = useTranslation();
  const isGradable = review.status !== 'inProgress';
  return (
    <>
      <FormScrollView contentContainerStyle={styles.content}>
        {review.attempts.length > 1 && (
          <ChoiceField
            isLabelHidden
            label={t('assessmentBuilder.attempts')}
            options={review.attempts.map(({ id, attempt }) => ({
              value: id,
              label: t('assessments.attemptNumber', { number: attempt }),
            }))}
            value={review.id}
            onChange={onSelectAttempt}
          />
        )}
        <StatusBadges review={review} />
        {isGradable ? (
          <>
            <AnswerGraders review={review} draft={draft} onChange={onChange} />
            <FeedbackField
              value={draft.feedback ?? review.feedback}
              suggestions={review.recentFeedback}
              onChange={feedback => onChange({ ...draft, feedback })}
            />
          </>
        ) : (
          review.items.map(({ question, value }) => (
            <View key={question.id} style={styles.answer}>
              <QuestionHeader question={question} />
              <AnswerValue question={question} value={value} />
            </View>
          ))
        )}
      </FormScrollView>
      {isGradable && (
        <StickyFooter>
          <GradeActions
            review={review}
            draft={draft}
            onSaved={onSaved}
            onNext={onNext}
          />
        </StickyFooter>
      )}
    </>
  );
}

export function SubmissionGrader({
  submissionId,
  ...graderProps
}: GraderProps & { submissionId: string }): ReactElement {
  return (
    <QueryBoundary
      query={useReview(submissionId)}
      skeleton={skeleton}
      renderFallback={fallback => (
        <View style={styles.content}>{fallback}</View>
      )}
    >
      {review => <GradeForm {...graderProps} review={review} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  answer: { gap: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
