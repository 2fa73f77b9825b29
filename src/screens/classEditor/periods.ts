import { z } from 'zod';

import type {
  TimetableSlotDetail,
  TimetableSlotSave,
} from '../../services/api/schema';
import { DateFormatter } from '../../utils/DateFormatter';
import { translateIssue } from '../../utils/validation';

/** The slots that share their times. Times are `HH:mm`, and Monday is weekday 1. */
export interface Period {
  weekdays: number[];
  startTime: string;
  endTime: string;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getPeriodKey({ weekdays, startTime }: Period): string {
  return `${weekdays.join()} ${startTime}`;
}

export function groupSlots(slots: TimetableSlotDetail[]): Period[] {
  const periodsByTimes = new Map<string, Period>();
  for (const slot of slots) {
    const startTime = slot.startTime.slice(0, 'HH:mm'.length);
    const endTime = slot.endTime.slice(0, 'HH:mm'.length);
    const period = periodsByTimes.get(startTime + endTime) ?? {
      weekdays: [],
      startTime,
      endTime,
    };
    period.weekdays.push(slot.weekday);
    periodsByTimes.set(startTime + endTime, period);
  }
  return [...periodsByTimes.values()];
}

export function expandPeriods(periods: Period[]): TimetableSlotSave[] {
  return periods.flatMap(({ weekdays, ...times }) =>
    weekdays.map(weekday => ({ weekday, ...times })),
  );
}

function doPeriodsOverlap(first: Period, second: Period): boolean {
  return (
    first.startTime < second.endTime &&
    second.startTime < first.endTime &&
    first.weekdays.some(weekday => second.weekdays.includes(weekday))
  );
}

export function buildPeriodSchema(
  otherPeriods: Period[],
): z.ZodType<Period, Period> {
  return z
    .object({
      weekdays: z
        .array(z.number())
        .min(1, translateIssue('classEditor.timetable.dayRequired')),
      startTime: z.iso.time(),
      endTime: z.iso.time(),
    })
    .refine(period => period.endTime > period.startTime, {
      ...translateIssue('classEditor.timetable.endsTooEarly'),
      path: ['endTime'],
    })
    .refine(
      period => !otherPeriods.some(other => doPeriodsOverlap(period, other)),
      {
        ...translateIssue('classEditor.timetable.overlaps'),
        path: ['startTime'],
      },
    );
}

export function formatPeriodTimes({ startTime, endTime }: Period): string {
  return `${startTime}–${endTime}`;
}

export function formatWeekday(dates: DateFormatter, weekday: number): string {
  return dates.parse().isoWeekday(weekday).format('ddd');
}
