import i18next from 'i18next';

import type {
  DateRange,
  Performance,
  QuestionAccuracy,
  TrendInterval,
} from '../../services/api/schema';
import type { DateFormatter } from '../../utils/DateFormatter';
import { formatPercent } from '../../utils/format';
import type { ChartCategory } from '../Chart';

const NO_DATA = '–';

export function formatCount(count: number | null): string {
  return count === null ? NO_DATA : count.toLocaleString(i18next.language);
}

/** Returns an empty string if no home activity was required. */
export function describeCompletion({ completionPercent }: Performance): string {
  return completionPercent === null
    ? ''
    : i18next.t('reports.percentDone', {
        percent: formatPercent(completionPercent),
      });
}

/** Returns an empty string if the question has no wrong answer. */
export function describeWrongAnswer({
  commonestWrongAnswer: answer,
}: QuestionAccuracy): string {
  return answer
    ? i18next.t('reports.wrongAnswer', {
        text: answer.text,
        count: answer.studentCount,
      })
    : '';
}

/** "9 Jan 2027", "4 Jan – 9 Jan 2027" or "12 Oct 2026 – 9 Jan 2027" */
export function formatDateRange(
  dates: DateFormatter,
  { startDate, endDate }: DateRange,
): string {
  const start = dates.parse(startDate);
  const end = dates.parse(endDate);
  const startText = start.format(
    start.isSame(end, 'year') ? 'D MMM' : 'D MMM YYYY',
  );
  const endText = end.format('D MMM YYYY');
  return startDate === endDate ? endText : `${startText} – ${endText}`;
}

export function buildTrendCategories(
  dates: DateFormatter,
  trend: DateRange[],
  interval: TrendInterval,
): ChartCategory[] {
  return trend.map(point => ({
    axisLabel: dates
      .parse(point.startDate)
      .format(interval === 'month' ? 'MMM' : 'D MMM'),
    description: formatDateRange(dates, point),
  }));
}
