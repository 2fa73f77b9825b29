import i18next from 'i18next';
import moment from 'moment';

export const MEGABYTE = 1024 * 1024;

/** "82%", or a dash for null, which means no data. A value below 100 is never rounded up to it. */
export function formatPercent(percent: number | null): string {
  if (percent === null) {
    return '–';
  }
  return `${percent > 99 ? Math.floor(percent) : Math.round(percent)}%`;
}

export function formatFileSize(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

export function formatDuration(durationSec: number): string {
  return durationSec < 60
    ? i18next.t('common.seconds', { count: Math.round(durationSec) })
    : i18next.t('common.minutes', { count: Math.round(durationSec / 60) });
}

/** "4:05", or "1:04:05" from an hour. */
export function formatClock(durationSec: number): string {
  const time = moment.utc(Math.max(0, durationSec) * 1000);
  return time.format(time.hours() > 0 ? 'H:mm:ss' : 'm:ss');
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const [firstInitial = ''] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return (firstInitial + lastInitial).toUpperCase();
}
