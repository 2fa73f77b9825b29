import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { SubmissionReview } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import { formatScore } from '../../../utils/scores';

interface SubmissionStatusProps {
  review: SubmissionReview;
  /** The total with any unsaved points, or null while an answer has none. */
  score: number | null;
}

export function SubmissionStatus({
  review,
  score,
}: SubmissionStatusProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <View style={styles.status}>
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
          label={t('gradebook.states.released')}
        />
      )}
      {score !== null && (
        <Text variant="smallLabel" style={styles.total}>
          {t('gradebook.total', { score: formatScore(score, review.maxScore) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  total: { marginLeft: 'auto' },
});
