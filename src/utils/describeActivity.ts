import i18next from 'i18next';

import type { ActivitySummary } from '../services/api/schema';
import { formatDuration, joinDetails } from './format';

function describeDuration(durationSec: number, percent: number): string {
  return percent > 0 && percent < 100
    ? i18next.t('study.timeLeft', {
        duration: formatDuration(durationSec * (1 - percent / 100)),
      })
    : formatDuration(durationSec);
}

/** "Video · 6 min", or "Video · 3 min left" once `percent` of it has been played. */
export function describeActivity(
  { type, durationSec }: ActivitySummary,
  percent = 0,
): string {
  return joinDetails(
    i18next.t(`common.activityTypes.${type}`),
    durationSec !== null && describeDuration(durationSec, percent),
  );
}
