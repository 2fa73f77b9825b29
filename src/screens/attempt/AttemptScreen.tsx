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
import type { MainScreenProps } from '../../navigation/types';
import type { LocalAttempt } from '../../services/sync/attempts';
import { sizes } from '../../theme';
import { EndedAttempt } from './EndedAttempt';
import { RunningAttempt } from './RunningAttempt';
import { useRemainingSeconds } from './useRemainingSeconds';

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
  const remainingSeconds = useRemainingSeconds(attempt);
  const isSubmitted = attempt.isConfirmed || attempt.status !== 'inProgress';
  const isTimeUp = remainingSeconds === 0;
  const isSynced = useAttemptSyncStatus(attempt.id) === 'saved';

  // The server submits the attempt, or else responds with extra time that this device has missed.
  // Only after it has received every answer does it report whether any was late.
  useEffect(() => {
    if (isTimeUp) {
      void queryClient.invalidateQueries({
        queryKey: attemptKeys.detail(attempt.id),
      });
    }
  }, [isTimeUp, isSynced, queryClient, attempt.id]);

  return isSubmitted || isTimeUp ? (
    <EndedAttempt attempt={attempt} />
  ) : (
    <RunningAttempt attempt={attempt} remainingSeconds={remainingSeconds} />
  );
}

export function AttemptScreen({
  route,
}: MainScreenProps<'Attempt'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useAttempt(route.params.submissionId)}
      skeleton={skeleton}
      renderFallback={createScreenFallback(
        t('common.activityTypes.assessment'),
      )}
    >
      {attempt => <LoadedAttempt key={attempt.id} attempt={attempt} />}
    </QueryBoundary>
  );
}
