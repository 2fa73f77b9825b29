import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import { cacheAttemptCompletion } from '../../../hooks/queries/progressCache';
import { assignmentKeys } from '../../../hooks/queries/useAssignments';
import { useStartAttempt } from '../../../hooks/queries/useAttempts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSyncEntries } from '../../../hooks/useSyncQueue';
import type {
  AssessmentOverview,
  AttemptStart,
  SubmissionSummary,
} from '../../../services/api/schema';
import { buildAttemptEntryKey } from '../../../services/sync/attempts';
import { showErrorToast } from '../../../store/toastStore';

/** At most one is set. */
interface AttemptButtonProps {
  startProps?: ButtonProps;
  resumeProps?: ButtonProps;
  retakeProps?: ButtonProps;
}

export function useAttemptButtonProps(
  target: AttemptStart,
  overview: AssessmentOverview | undefined,
  running: SubmissionSummary | undefined,
  isTimeUp: boolean,
): AttemptButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const start = useStartAttempt(target);
  const submitKey = running && buildAttemptEntryKey(running.id, 'submit');
  const isSubmitPending = useSyncEntries(entries =>
    entries.some(({ key }) => key === submitKey),
  );

  // The server has then submitted the attempt, and may allow another.
  useEffect(() => {
    if (running && isTimeUp) {
      cacheAttemptCompletion(queryClient, running);
      void queryClient.invalidateQueries({
        queryKey: assignmentKeys.assessmentOverview(running),
      });
    }
  }, [running, isTimeUp, queryClient]);

  function openAttempt({ id }: SubmissionSummary): void {
    navigation.navigate('Attempt', { submissionId: id });
  }

  if (running) {
    const resumeProps = {
      label: t('assessments.start.resume'),
      onPress: () => openAttempt(running),
    };
    return isSubmitPending || isTimeUp ? {} : { resumeProps };
  }
  if (overview?.availability !== 'open') {
    return {};
  }
  const props = {
    isDisabled: !isOnline,
    isBusy: start.isPending,
    onPress: () =>
      start.mutate(undefined, {
        onSuccess: openAttempt,
        onError: showErrorToast,
      }),
  };
  return overview.attempts.length === 0
    ? { startProps: { ...props, label: t('assessments.start.action') } }
    : { retakeProps: { ...props, label: t('assessments.start.again') } };
}
