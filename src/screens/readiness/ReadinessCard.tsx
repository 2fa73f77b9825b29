import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { describeWrongAnswer } from '../../components/Report/reportFormats';
import { Text } from '../../components/Text';
import { useSendReminder } from '../../hooks/queries/useReadiness';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type {
  AssignmentReadiness,
  QuestionAccuracy,
} from '../../services/api/schema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { radii, spacing, type Tone, useTheme } from '../../theme';
import { formatPercent } from '../../utils/format';
import { UnfinishedStudents } from './UnfinishedStudents';

interface ReadinessCardProps {
  readiness: AssignmentReadiness;
  tone: Tone;
}

export function ReadinessCard({
  readiness,
  tone,
}: ReadinessCardProps): ReactElement {
  const { t } = useTranslation();
  const { assignment, finishedCount, studentCount, mostMissedQuestion } =
    readiness;
  return (
    <Card>
      <View accessible role="group">
        <Text variant="label" numberOfLines={2}>
          {assignment.title}
        </Text>
        <View style={styles.figures}>
          <Text variant="title">
            {finishedCount}{' '}
            <Text variant="heading" color="secondaryText">
              {t('readiness.outOf', { total: studentCount })}
            </Text>
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('readiness.finished')}
          </Text>
        </View>
      </View>
      <ProgressBar
        label={t('classes.homeActivities')}
        percent={(100 * finishedCount) / studentCount}
        tone={tone}
      />
      {mostMissedQuestion && (
        <MostMissedQuestion question={mostMissedQuestion} />
      )}
      {finishedCount === studentCount ? (
        <Banner
          tone="green"
          icon={CircleCheck}
          message={t('readiness.allFinished')}
        />
      ) : (
        <>
          <UnfinishedStudents readiness={readiness} />
          <ReminderButton readiness={readiness} />
        </>
      )}
    </Card>
  );
}

function MostMissedQuestion({
  question,
}: {
  question: QuestionAccuracy;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      style={[styles.question, { backgroundColor: colors.fill }]}
    >
      <Text variant="caption" color="secondaryText">
        {t('readiness.mostMissed', {
          percent: formatPercent(question.accuracyPercent),
        })}
      </Text>
      <Text variant="label" numberOfLines={6}>
        {question.prompt}
      </Text>
      {question.commonestWrongAnswer && (
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {describeWrongAnswer(question)}
        </Text>
      )}
    </View>
  );
}

function ReminderButton({
  readiness,
}: {
  readiness: AssignmentReadiness;
}): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const reminder = useSendReminder(readiness.assignment);

  function sendReminder(): void {
    reminder.mutate(undefined, {
      onSuccess: ({ recipientCount }) =>
        showToast(t('readiness.reminderSent', { count: recipientCount })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('readiness.sendReminder')}
        isBusy={reminder.isPending}
        onPress={sendReminder}
      />
      {readiness.reminderSentAt && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('readiness.lastReminder', {
            time: dates.formatDateTime(readiness.reminderSentAt),
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  question: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
  },
});
