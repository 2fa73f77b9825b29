import { z } from 'zod';

import type { AssignmentDates } from '../../services/api/schema';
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
