import i18next from 'i18next';

export const MEGABYTE = 1024 * 1024;

/** Returns a dash for null, which means that there is no data. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

export function formatFileSize(sizeBytes: number): string {
  return `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

export function formatDuration(durationSec: number): string {
  return durationSec < 60
    ? i18next.t('common.seconds', { count: Math.round(durationSec) })
    : i18next.t('common.minutes', { count: Math.round(durationSec / 60) });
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
