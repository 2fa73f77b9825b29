import { useMembership } from './useSession';

/** No kind of notification is addressed to managers or viewers. */
export function useReceivesNotifications(): boolean {
  const { role } = useMembership();
  return role === 'teacher' || role === 'student';
}
