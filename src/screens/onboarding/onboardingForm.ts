import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { OrganisationCreation } from '../../services/api/schema';
import { nameSchema } from '../../utils/accountFields';
import { translateIssue } from '../../utils/validation';

export const onboardingSchema = z
  .object({
    schoolName: nameSchema,
    isGroup: z.boolean(),
    groupName: z.string().trim(),
    timezone: z.string(),
  })
  .refine(({ isGroup, groupName }) => !isGroup || groupName !== '', {
    path: ['groupName'],
    ...translateIssue('auth.nameRequired'),
  });

export type OnboardingValues = z.infer<typeof onboardingSchema>;

export interface OnboardingStepProps {
  control: Control<OnboardingValues>;
  onSubmit: () => void;
}

export function buildOrganisationCreation({
  schoolName,
  timezone,
  isGroup,
  groupName,
}: OnboardingValues): OrganisationCreation {
  return {
    school: { name: schoolName, timezone },
    groupName: isGroup ? groupName : null,
  };
}
