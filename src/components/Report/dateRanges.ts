import moment from 'moment';
import { z } from 'zod';

import type { DateRange } from '../../services/api/schema';
import { translateIssue } from '../../utils/validation';

const MAX_DAY_COUNT = 731;

/** The server resolves a `dayCount` to the days that end today in the school's time zone. */
export type DateRangeSelection = { dayCount: number } | DateRange;

export const PRESET_DAY_COUNTS = [7, 30, 90, 365] as const;

export const DEFAULT_DATE_RANGE: DateRangeSelection = { dayCount: 90 };

export const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    ...translateIssue('reports.dateRange.endBeforeStart'),
    path: ['endDate'],
  })
  .refine(
    ({ startDate, endDate }) =>
      moment.utc(endDate).diff(moment.utc(startDate), 'days') < MAX_DAY_COUNT,
    {
      ...translateIssue('reports.dateRange.tooLong'),
      path: ['endDate'],
    },
  );
