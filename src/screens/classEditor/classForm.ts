import { z } from 'zod';

import type {
  ClassSave,
  MemberSummary,
  RosterClassDetail,
} from '../../services/api/schema';
import { translateIssue } from '../../utils/validation';
import { calculateIdChanges, labelSchema } from '../roster/formValues';
import { isStudent, isTeacher } from '../roster/memberFilters';
import { expandSlotGroups, groupSlots, type SlotGroup } from './slotGroups';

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
  slotGroups: z.array(z.custom<SlotGroup>()),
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
    slotGroups: groupSlots(timetable),
    teachers: members.filter(isTeacher),
    students: members.filter(isStudent),
  };
}

export function buildClassSave(
  initial: ClassForm,
  { slotGroups, teachers, students, ...labels }: ClassForm,
): ClassSave {
  return {
    ...labels,
    timetable: expandSlotGroups(slotGroups),
    members: calculateIdChanges(
      [...initial.teachers, ...initial.students],
      [...teachers, ...students],
    ),
  };
}
