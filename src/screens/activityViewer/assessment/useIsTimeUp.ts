import { useAttempt } from '../../../hooks/queries/useAttempts';
import { usePolledValue } from '../../../hooks/usePolledValue';
import type { SubmissionSummary } from '../../../services/api/schema';
import { calculateRemainingSeconds } from '../../../services/sync/attempts';

/** Returns whether the deadline of `running` has passed, which its status does not say offline. */
export function useIsTimeUp(running: SubmissionSummary | undefined): boolean {
  const { data: attempt } = useAttempt(running?.id);
  return usePolledValue(() => {
    if (!running || !attempt) {
      return false;
    }
    // The two are cached separately, so either can lack extra time that the other has.
    return [running, attempt].every(
      ({ deadlineAt }) =>
        calculateRemainingSeconds(deadlineAt, attempt.clockOffsetMs) === 0,
    );
  });
}
