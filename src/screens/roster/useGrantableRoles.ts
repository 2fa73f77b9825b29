import { useMembership } from '../../hooks/useSession';
import type { Role } from '../../services/api/schema';

const SCHOOL_ROLES: Role[] = ['student', 'teacher', 'viewer', 'schoolManager'];

export const ALL_ROLES: Role[] = [...SCHOOL_ROLES, 'groupManager'];

/** Nobody grants a role above their own. */
export function useGrantableRoles(): Role[] {
  return useMembership().role === 'groupManager' ? ALL_ROLES : SCHOOL_ROLES;
}
