import { z } from 'zod';

import type {
  ClassSave,
  MemberSummary,
  RosterClassDetail,
} from '../../services/api/schema';
import { translateIssue } from '../../utils/validation';
import { calculateIdChanges, labelSchema } from '../roster/formValues';
import { isStudent, isTeacher } from '../roster/memberFilters';
import { expandPeriods, groupSlots, type Period } from './periods';

const classCodeSchema = labelSchema.min(
  1,
  translateIssue('classEditor.codeRequired'),
);
const membersSchema = z.array(z.custom<MemberSummary>());

export const classFormSchema = z.object({
  code: classCodeSchema,
  grade: labelSchema,
  subject: labelSchema,
  term: labelSchema,
  periods: z.array(z.custom<Period>()),
  teachers: membersSchema,
  students: membersSchema,
});

export const classCopySchema = z.object({
  code: classCodeSchema,
  grade: labelSchema,
  term: labelSchema.min(1, translateIssue('classEditor.copy.termRequired')),
  archiveOriginal: z.boolean(),
});

export type ClassForm = z.infer<typeof classFormSchema>;

export function buildClassForm(
  detail: RosterClassDetail | undefined,
): ClassForm {
  const { schoolClass, timetable = [], members = [] } = detail ?? {};
  return {
    code: schoolClass?.code ?? '',
    grade: schoolClass?.grade ?? '',
    subject: schoolClass?.subject ?? '',
    term: schoolClass?.term ?? '',
    periods: groupSlots(timetable),
    teachers: members.filter(isTeacher),
    students: members.filter(isStudent),
  };
}

export function buildClassSave(
  initial: ClassForm,
  { periods, teachers, students, ...labels }: ClassForm,
): ClassSave {
  return {
    ...labels,
    timetable: expandPeriods(periods),
    members: calculateIdChanges(
      [...initial.teachers, ...initial.students],
      [...teachers, ...students],
    ),
  };
}
