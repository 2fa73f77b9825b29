import moment from 'moment-timezone';

/** "4:05", or "1:04:05" from an hour. */
export function formatClock(durationMs: number): string {
  const time = moment.utc(Math.max(0, durationMs));
  return time.format(time.hours() > 0 ? 'H:mm:ss' : 'm:ss');
}
