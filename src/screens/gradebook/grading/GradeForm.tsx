import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerValue } from '../../../components/AnswerReview/AnswerValue';
import { QuestionHeader } from '../../../components/AnswerReview/QuestionHeader';
import { ChoiceField } from '../../../components/ChoiceField';
import { FormScrollView } from '../../../components/FormScrollView';
import { StickyFooter } from '../../../components/StickyFooter';
import type { SubmissionReview } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import { AnswerGraders } from './AnswerGraders';
import { FeedbackField } from './FeedbackField';
import { GradeActions } from './GradeActions';
import { calculateScore } from './gradeDraft';
import { SubmissionStatus } from './SubmissionStatus';
import { UnsavedNotice } from './UnsavedNotice';
import { useGradeDraft } from './useGradeDraft';

export interface GradeFormProps {
  review: SubmissionReview;
  onSelectAttempt: (submissionId: string) => void;
  /** Opens the next submission to grade. It is undefined for the last one. */
  onNext: (() => void) | undefined;
}

export function GradeForm({
  review,
  onSelectAttempt,
  onNext,
}: GradeFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, hasChanges, writeDraft, removeDraft } = useGradeDraft(review);
  // The key of the uncontrolled points fields.
  const [discardCount, setDiscardCount] = useState(0);
  const isGradable = review.status !== 'inProgress';

  function discardDraft(): void {
    removeDraft();
    setDiscardCount(discardCount + 1);
  }

  return (
    <>
      <FormScrollView tabIndex={0} contentContainerStyle={styles.content}>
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
        <SubmissionStatus
          review={review}
          score={isGradable ? calculateScore(review.items, draft) : null}
        />
        {isGradable ? (
          <>
            <AnswerGraders
              key={discardCount}
              review={review}
              draft={draft}
              onChange={writeDraft}
            />
            <FeedbackField
              value={draft.feedback ?? review.feedback}
              suggestions={review.recentFeedback}
              onChange={feedback => writeDraft({ ...draft, feedback })}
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
          {hasChanges && <UnsavedNotice onDiscard={discardDraft} />}
          <GradeActions
            review={review}
            draft={draft}
            onSaved={removeDraft}
            onNext={onNext}
          />
        </StickyFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  answer: { gap: spacing.sm },
});
