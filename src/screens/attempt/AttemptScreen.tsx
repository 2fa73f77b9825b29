import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import {
  attemptKeys,
  useAttempt,
  useAttemptSyncStatus,
} from '../../hooks/queries/useAttempts';
import { usePolledValue } from '../../hooks/usePolledValue';
import { useSocketEvent } from '../../hooks/useSocketEvent';
import type { MainScreenProps } from '../../navigation/types';
import {
  calculateRemainingSeconds,
  type LocalAttempt,
} from '../../services/sync/attempts';
import { sizes } from '../../theme';
import { EndedAttempt } from './EndedAttempt';
import { RunningAttempt } from './RunningAttempt';

const skeleton = (
  <Skeleton>
    <SkeletonBlock width="40%" />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
    <SkeletonBlock height={sizes.field} />
  </Skeleton>
);

function LoadedAttempt({ attempt }: { attempt: LocalAttempt }): ReactElement {
  const queryClient = useQueryClient();
  const remainingSeconds = usePolledValue(() =>
    calculateRemainingSeconds(attempt.deadlineAt, attempt.clockOffsetMs),
  );
  const isSubmitted = attempt.isConfirmed || attempt.status !== 'inProgress';
  const hasEnded = isSubmitted || remainingSeconds === 0;
  const isSynced = useAttemptSyncStatus(attempt.id) === 'saved';

  // Once nothing is queued, the server's state is final. It can have late answers, or extra time
  // that this device has missed, and it lacks a submission that was refused and then discarded.
  useEffect(() => {
    if (hasEnded && isSynced) {
      void queryClient.invalidateQueries({
        queryKey: attemptKeys.detail(attempt.id),
      });
    }
  }, [hasEnded, isSynced, queryClient, attempt.id]);

  return hasEnded ? (
    <EndedAttempt attempt={attempt} />
  ) : (
    <RunningAttempt attempt={attempt} remainingSeconds={remainingSeconds} />
  );
}

export function AttemptScreen({
  route,
}: MainScreenProps<'Attempt'>): ReactElement {
  const { t } = useTranslation();
  const query = useAttempt(route.params.submissionId);
  useSocketEvent('attempt:change', () => void query.refetch());
  useSocketEvent('connect', () => void query.refetch());
  return (
    <QueryBoundary
      query={query}
      skeleton={skeleton}
      renderFallback={createScreenFallback(
        t('common.activityTypes.assessment'),
      )}
    >
      {attempt => <LoadedAttempt key={attempt.id} attempt={attempt} />}
    </QueryBoundary>
  );
}
