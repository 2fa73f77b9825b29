import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { useStartAttempt } from '../../hooks/queries/useAttempts';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncEntries } from '../../hooks/useSyncQueue';
import type {
  AssessmentOverview,
  AttemptStart,
  SubmissionSummary,
} from '../../services/api/schema';
import { buildAttemptEntryKey } from '../../services/sync/attempts';
import { joinDetails } from '../../utils/format';
import { AssessmentFacts } from './AssessmentFacts';
import { AttemptsSection } from './AttemptsSection';
import { RulesSection } from './RulesSection';

interface StartPageProps {
  target: AttemptStart;
  overview: AssessmentOverview;
  /** Shown in the header while an attempt can start or continue. */
  skipAction: ReactNode;
  /** The main action when no attempt can. */
  leaveAction: ReactElement;
}

/** Says why an attempt cannot start, or that closing time would cut it short. */
function AvailabilityNotice({
  overview,
}: {
  overview: AssessmentOverview;
}): ReactElement | null {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isOnline = useIsOnline();
  const { availability, opensAt, closesAt, serverTime, timeLimitMin } =
    overview;
  const minutesUntilClosing = dates.parse(closesAt).diff(serverTime, 'minutes');
  if (availability !== 'open') {
    const time = opensAt && dates.formatDateTime(opensAt);
    return (
      <Banner
        tone="indigo"
        icon={Info}
        message={t(`assessments.availability.${availability}`, { time })}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="indigo"
        icon={Info}
        message={t('assessments.start.needsConnection')}
      />
    );
  }
  if (timeLimitMin !== null && minutesUntilClosing < timeLimitMin) {
    return (
      <Banner
        tone="amber"
        message={t('assessments.start.cutShort', {
          time: dates.formatDateTime(closesAt),
        })}
      />
    );
  }
  return null;
}

export function StartPage({
  target,
  overview,
  skipAction,
  leaveAction,
}: StartPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const start = useStartAttempt(target);
  const running = overview.attempts.find(
    ({ status }) => status === 'inProgress',
  );
  const isSubmitPending = useSyncEntries(entries =>
    entries.some(
      ({ key }) =>
        running && key === buildAttemptEntryKey(running.id, 'submit'),
    ),
  );
  const canAttempt = running
    ? !isSubmitPending
    : overview.availability === 'open';
  const hasAttempts = overview.attempts.length > 0;

  function openAttempt({ id }: SubmissionSummary): void {
    navigation.navigate('Attempt', { submissionId: id });
  }

  const attemptAction = running ? (
    <Button
      variant="accent"
      label={t('assessments.start.resume')}
      onPress={() => openAttempt(running)}
    />
  ) : (
    <Button
      variant="accent"
      label={t(
        hasAttempts ? 'assessments.start.again' : 'assessments.start.action',
      )}
      isDisabled={!isOnline}
      isBusy={start.isPending}
      onPress={() => start.mutate(undefined, { onSuccess: openAttempt })}
    />
  );

  return (
    <StackScreen
      title={overview.title}
      subtitle={joinDetails(
        overview.schoolClass.name,
        t('common.activityTypes.assessment'),
      )}
      actions={canAttempt && skipAction}
      toolbar={<ErrorBanner error={start.error} />}
      mainAction={canAttempt ? attemptAction : leaveAction}
    >
      <ScreenScrollView isNarrow>
        {!running && <AvailabilityNotice overview={overview} />}
        <AssessmentFacts overview={overview} />
        {hasAttempts && <AttemptsSection overview={overview} />}
        {(canAttempt || overview.availability === 'notOpen') && (
          <RulesSection overview={overview} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
