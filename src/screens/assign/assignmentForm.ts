import { z } from 'zod';

import { translateIssue } from '../../utils/validation';

export const assignmentFormSchema = z
  .object({
    classIds: z
      .array(z.string())
      .min(1, translateIssue('assign.classRequired')),
    startDate: z.iso.date(),
    dueDate: z.iso.date(),
    dueTime: z.iso.time(),
  })
  .refine(({ startDate, dueDate }) => dueDate >= startDate, {
    ...translateIssue('assign.errors.due_before_start'),
    path: ['dueDate'],
  });

export type AssignmentForm = z.infer<typeof assignmentFormSchema>;
