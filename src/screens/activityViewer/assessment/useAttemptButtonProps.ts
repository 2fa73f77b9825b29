import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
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
): AttemptButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const start = useStartAttempt(target);
  const running = overview?.attempts.find(
    ({ status }) => status === 'inProgress',
  );
  const submitKey = running && buildAttemptEntryKey(running.id, 'submit');
  const isSubmitPending = useSyncEntries(entries =>
    entries.some(({ key }) => key === submitKey),
  );

  function openAttempt({ id }: SubmissionSummary): void {
    navigation.navigate('Attempt', { submissionId: id });
  }

  if (running) {
    const resumeProps = {
      label: t('assessments.start.resume'),
      onPress: () => openAttempt(running),
    };
    return isSubmitPending ? {} : { resumeProps };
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
