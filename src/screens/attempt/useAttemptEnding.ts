import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { cacheAttemptCompletion } from '../../hooks/queries/progressCache';
import { cacheAttemptSummary } from '../../hooks/queries/useAssessmentOverview';
import {
  attemptKeys,
  useAttemptSyncStatus,
} from '../../hooks/queries/useAttempts';
import { useInvalidateQuery } from '../../hooks/queries/useInvalidateQuery';
import type { LocalAttempt } from '../../services/sync/attempts';

/** Returns whether `attempt` has ended, and updates the cached queries when it does. */
export function useAttemptEnding(
  attempt: LocalAttempt,
  isTimeUp: boolean,
): boolean {
  const queryClient = useQueryClient();
  const syncStatus = useAttemptSyncStatus(attempt.id);
  const isSynced = syncStatus === 'saved';
  const isInProgress = attempt.status === 'inProgress';
  const hasEnded = attempt.isConfirmed || !isInProgress || isTimeUp;
  const isSubmitRefused = attempt.isConfirmed && syncStatus === 'failed';
  const isSubmitAcknowledged = attempt.isConfirmed && isSynced;
  const status =
    isInProgress && isSubmitAcknowledged ? 'submitted' : attempt.status;

  const cacheCompletion = useEffectEvent(() =>
    cacheAttemptCompletion(queryClient, attempt),
  );
  useEffect(() => {
    if (hasEnded) {
      cacheCompletion();
    }
  }, [hasEnded]);

  const cacheStatus = useEffectEvent(() =>
    cacheAttemptSummary(queryClient, { ...attempt, status }),
  );
  useEffect(() => cacheStatus(), [status]);

  const refetchAttempt = useEffectEvent(
    useInvalidateQuery(attemptKeys.detail(attempt.id)),
  );

  // Only after the deadline can the server have late answers, or extra time that this device missed.
  const refetchIfTimeUp = useEffectEvent(() => {
    if (isTimeUp) {
      refetchAttempt();
    }
  });
  useEffect(() => {
    if (hasEnded && isSynced) {
      refetchIfTimeUp();
    }
  }, [hasEnded, isSynced]);

  // The attempt resumes if the student discards its refused submission.
  useEffect(() => {
    if (isSubmitRefused) {
      return () => refetchAttempt();
    }
  }, [isSubmitRefused]);

  return hasEnded;
}
