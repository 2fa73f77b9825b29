import type { SchoolSummary } from '../services/api/schema';
import { useSession } from './useSession';

/** The membership's school, or the one that a group manager has selected in the header. */
export function useActiveSchool(): SchoolSummary {
  const { school } = useSession();
  if (!school) {
    throw new Error(
      'useActiveSchool was called for an account without a membership',
    );
  }
  return school;
}
