import type { MemberSummary, Role } from '../../services/api/schema';

export function isTeacher({ role }: MemberSummary): boolean {
  return role === 'teacher';
}

export function isStudent({ role }: MemberSummary): boolean {
  return role === 'student';
}

export function canJoinClasses({ role }: { role: Role }): boolean {
  return role === 'teacher' || role === 'student';
}

export function hasOtherRole(member: MemberSummary): boolean {
  return !canJoinClasses(member);
}

export function isInvited({ status }: MemberSummary): boolean {
  return status === 'invited';
}
