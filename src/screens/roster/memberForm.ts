import { z } from 'zod';

import type { MemberSave, Role } from '../../services/api/schema';
import { emailSchema, translateIssue } from '../../utils/validation';
import { labelSchema } from './formValues';
import { ALL_ROLES } from './useGrantableRoles';

/** The rules of both the member form and a corrected import row. */
export const memberFormSchema = z
  .object({
    displayName: z
      .string()
      .trim()
      .min(1, translateIssue('roster.form.nameRequired'))
      .max(200, translateIssue('roster.form.tooLong')),
    role: z.enum(ALL_ROLES, translateIssue('roster.form.roleRequired')),
    email: z.string().trim(),
    hasNoEmail: z.boolean(),
    externalId: labelSchema,
  })
  .refine(
    form => usesAccessCode(form) || emailSchema.safeParse(form.email).success,
    {
      ...translateIssue('common.invalidEmail'),
      path: ['email'],
    },
  );

export type MemberForm = z.infer<typeof memberFormSchema>;

export function usesAccessCode({
  role,
  hasNoEmail,
}: {
  role: Role;
  hasNoEmail: boolean;
}): boolean {
  return role === 'student' && hasNoEmail;
}

/** Drops the values of the fields that the form hides for its role. */
export function buildMemberSave(form: MemberForm): MemberSave {
  return {
    displayName: form.displayName,
    role: form.role,
    email: usesAccessCode(form) ? null : form.email,
    externalId:
      form.role === 'student' && form.externalId ? form.externalId : null,
  };
}
