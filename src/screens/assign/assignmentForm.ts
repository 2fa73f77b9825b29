import moment from 'moment';
import { z } from 'zod';

import type { AssignmentDates, TimeWindow } from '../../services/api/schema';
import type { DateFormatter } from '../../utils/DateFormatter';
import { translateIssue } from '../../utils/validation';

export const datesFormSchema = z
  .object({
    startDate: z.iso.date(),
    dueDate: z.iso.date(),
    dueTime: z.iso.time(),
  })
  .refine(({ startDate, dueDate }) => dueDate >= startDate, {
    ...translateIssue('assign.errors.due_before_start'),
    path: ['dueDate'],
  });

export const assignmentFormSchema = datesFormSchema.safeExtend({
  classIds: z.array(z.string()).min(1, translateIssue('assign.classRequired')),
});

export type DatesForm = z.infer<typeof datesFormSchema>;
export type AssignmentForm = z.infer<typeof assignmentFormSchema>;

export function buildAssignmentDates(
  { startDate, dueDate, dueTime }: DatesForm,
  dates: DateFormatter,
): AssignmentDates {
  return { startDate, dueAt: dates.buildTimestamp(dueDate, dueTime) };
}

/** Returns the time from the start of `startDate` to the due time. */
export function buildAssignmentWindow(
  values: DatesForm,
  dates: DateFormatter,
): TimeWindow {
  return {
    opensAt: dates.buildTimestamp(values.startDate, '00:00'),
    closesAt: buildAssignmentDates(values, dates).dueAt,
  };
}

/** Keeps `dueDate`, or if `newStartDate` passes it, the number of days between the two dates. */
export function calculateDueDate(
  { startDate, dueDate }: DatesForm,
  newStartDate: string,
): string {
  if (newStartDate <= dueDate) {
    return dueDate;
  }
  const dayCount = Math.max(
    0,
    moment.utc(dueDate).diff(moment.utc(startDate), 'days'),
  );
  return moment
    .utc(newStartDate)
    .add(dayCount, 'days')
    .format(moment.HTML5_FMT.DATE);
}
