import 'moment/locale/hi';

import i18next from 'i18next';
import moment, { type Moment } from 'moment-timezone';

import type { Language } from '../services/api/schema';

// Moment's own `postformat` prints Devanagari digits; every other number in the app is in Latin digits.
// Its locale also misspells Thursday.
moment.updateLocale('hi', {
  postformat: (text: string) => text.replace('गुरू', 'गुरु'),
});
moment.locale('en');

/** A date this far from today is printed with its year. A term can span two calendar years. */
const DISTANT_MONTH_COUNT = 6;

/** Reads and prints dates in one time zone. A `value` is an ISO 8601 timestamp or date. */
export class DateFormatter {
  constructor(
    private readonly timeZone: string,
    private readonly language: Language,
  ) {}

  /** Returns `value`, or the current time, in the time zone and language. */
  parse(value?: string): Moment {
    return (
      value ? moment.tz(value, this.timeZone) : moment.tz(this.timeZone)
    ).locale(this.language);
  }

  /** Returns the date `dayOffset` days from today as `YYYY-MM-DD`. */
  getDate(dayOffset = 0): string {
    return this.parse().add(dayOffset, 'days').format(moment.HTML5_FMT.DATE);
  }

  /** Returns the UTC timestamp of the local `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
  buildTimestamp(date: string, time: string): string {
    return this.parse(`${date}T${time}`).toISOString();
  }

  /** Counts calendar days from today to `value`: 1 for tomorrow, -1 for yesterday. */
  countDaysUntil(value: string): number {
    return this.parse(value)
      .startOf('day')
      .diff(this.parse().startOf('day'), 'days');
  }

  /** "Monday, 11 January", or "11 January 2026" for a distant date. */
  formatLongDate(value?: string): string {
    const date = this.parse(value);
    return date.format(this.isDistant(date) ? 'D MMMM YYYY' : 'dddd, D MMMM');
  }

  /** "Mon, 11 Jan", or "11 Jan 2026" for a distant date. */
  formatDate(value: string): string {
    const date = this.parse(value);
    return date.format(this.isDistant(date) ? 'D MMM YYYY' : 'ddd, D MMM');
  }

  /** "Mon, 11 Jan, 23:59" */
  formatDateTime(value: string): string {
    return `${this.formatDate(value)}, ${this.parse(value).format(moment.HTML5_FMT.TIME)}`;
  }

  /** "Yesterday", "Today", "Tomorrow", "Thu" within the coming week, or "11 Jan". */
  formatRelativeDay(value: string): string {
    return this.parse(value).calendar(this.parse(), {
      lastDay: `[${i18next.t('common.yesterday')}]`,
      sameDay: `[${i18next.t('common.today')}]`,
      nextDay: `[${i18next.t('common.tomorrow')}]`,
      nextWeek: 'ddd',
      lastWeek: 'D MMM',
      sameElse: 'D MMM',
    });
  }

  /** "4 minutes ago". A device clock that is behind the server's cannot put it in the future. */
  formatTimeAgo(value: string): string {
    return moment.min(this.parse(value), this.parse()).fromNow();
  }

  private isDistant(date: Moment): boolean {
    return Math.abs(date.diff(this.parse(), 'months')) >= DISTANT_MONTH_COUNT;
  }
}
