import { useSyncExternalStore } from 'react';

import type { LocalAttempt } from '../../services/sync/attempts';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to the attempt's deadline by the server's clock, and stops at 0. */
export function useRemainingSeconds({
  deadlineAt,
  clockOffsetMs,
}: LocalAttempt): number {
  return useSyncExternalStore(subscribeToTicks, () => {
    const remainingMs = Date.parse(deadlineAt) - (Date.now() + clockOffsetMs);
    return Math.max(0, Math.ceil(remainingMs / 1000));
  });
}
