import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function startPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again whenever the result of `getValue`, which depends on the time, changes. */
export function usePolledValue<Value extends number | boolean>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(startPolling, getValue);
}
