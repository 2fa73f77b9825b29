import type {
  OwnMembership,
  Role,
  SchoolSummary,
  SignInResult,
} from '../../src/services/api/schema';

const NAMES_BY_ROLE: Record<Role, string> = {
  teacher: 'Meera Iyer',
  student: 'Anaya Rao',
  schoolManager: 'Rohan Das',
  groupManager: 'Kavita Menon',
  viewer: 'Farah Khan',
};

export const RIVERSIDE_SCHOOL: SchoolSummary = {
  id: 'school-1',
  orgId: 'org-1',
  name: 'Riverside School',
  timezone: 'Asia/Kolkata',
};

export function buildMembership(
  role: Role,
  overrides: Partial<OwnMembership> = {},
): OwnMembership {
  const school = role === 'groupManager' ? null : RIVERSIDE_SCHOOL;
  return {
    id: `${role}-membership`,
    userId: `${role}-user`,
    orgId: 'org-1',
    schoolId: school?.id ?? null,
    role,
    displayName: NAMES_BY_ROLE[role],
    email: `${role.toLowerCase()}@school.example`,
    status: 'active',
    organisation: {
      id: 'org-1',
      name: 'Horizon Schools',
      type: 'group',
      groupSharing: false,
    },
    school,
    schools: [RIVERSIDE_SCHOOL],
    ...overrides,
  };
}

export function buildSignInResult(
  role: Role,
  overrides: Partial<SignInResult> = {},
): SignInResult {
  const membership = buildMembership(role);
  const id = membership.userId;
  return {
    id,
    token: `${role}-token`,
    user: {
      id,
      name: membership.displayName,
      email: membership.email,
      language: 'en',
    },
    memberships: [membership],
    canCreateOrganisation: false,
    ...overrides,
  };
}
