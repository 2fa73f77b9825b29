import { v4 as generateUuid } from 'uuid';

import { getMonotonicTimeMs } from '../utils/monotonicTime';

const LAUNCH_ID = generateUuid();

/** Follows server time, whatever the device's clock is set to. */
export interface ServerClock {
  /** Server time minus `getMonotonicTimeMs()`. */
  offsetMs: number;
  /** `offsetMs` is valid only during the launch of the app that measured it. */
  launchId: string;
}

/** Call it on receiving `serverTime`. The clock lags by the response's latency, and is never ahead. */
export function createServerClock(serverTime: string): ServerClock {
  return {
    offsetMs: Date.parse(serverTime) - getMonotonicTimeMs(),
    launchId: LAUNCH_ID,
  };
}

/** Returns false for a `clock` that an earlier launch stored in the cache. */
export function hasReachedTime(clock: ServerClock, time: string): boolean {
  return (
    clock.launchId === LAUNCH_ID &&
    getMonotonicTimeMs() + clock.offsetMs >= Date.parse(time)
  );
}
