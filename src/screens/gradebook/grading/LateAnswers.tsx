import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AnswerValue } from '../../../components/AnswerReview/AnswerValue';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { useDecideLateAnswer } from '../../../hooks/queries/useReviews';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type {
  LateAnswerDetail,
  LateAnswerStatus,
  ReviewedAnswer,
} from '../../../services/api/schema';
import { showErrorToast } from '../../../store/toastStore';
import { spacing, type Tone } from '../../../theme';
import { joinDetails } from '../../../utils/format';

const TONES_BY_STATUS: Record<LateAnswerStatus, Tone> = {
  counted: 'amber',
  pending: 'indigo',
  discarded: 'neutral',
};

interface LateAnswersProps {
  submissionId: string;
  item: ReviewedAnswer;
}

function LateValue({
  submissionId,
  item,
  late,
}: LateAnswersProps & { late: LateAnswerDetail }): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const decision = useDecideLateAnswer(submissionId, late.id);

  function renderButton(isCounted: boolean): ReactElement {
    return (
      <Button
        variant="secondary"
        label={t(
          isCounted ? 'gradebook.late.accept' : 'gradebook.late.discard',
        )}
        isDisabled={decision.isPending}
        onPress={() =>
          decision.mutate({ isCounted }, { onError: showErrorToast })
        }
        style={styles.button}
      />
    );
  }

  return (
    <AnswerValue
      tone={TONES_BY_STATUS[late.status]}
      label={joinDetails(
        t(`gradebook.late.${late.status}`),
        dates.formatDateTime(late.receivedAt),
      )}
      question={item.question}
      value={late.value}
    >
      <Columns>
        {late.status !== 'discarded' && renderButton(false)}
        {late.status !== 'counted' && renderButton(true)}
      </Columns>
    </AnswerValue>
  );
}

/** An answer's on-time value, and each value that arrived later. */
export function LateAnswers({
  submissionId,
  item,
}: LateAnswersProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <>
      <AnswerValue
        label={joinDetails(
          t('gradebook.late.onTime'),
          item.onTimeReceivedAt && dates.formatDateTime(item.onTimeReceivedAt),
        )}
        question={item.question}
        value={item.onTimeValue}
      />
      {item.lateAnswers.map(late => (
        <LateValue
          key={late.id}
          submissionId={submissionId}
          item={item}
          late={late}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
