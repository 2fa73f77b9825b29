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
import { joinDetails } from '../../../utils/format';
import { formatScore } from '../../../utils/scores';

export function SubmissionStatus({ review }: { review: SubmissionReview }): ReactElement {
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
          label={joinDetails(
            t('gradebook.states.released'),
            formatScore(review.totalScore, review.maxScore),
          )}
        />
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
});
