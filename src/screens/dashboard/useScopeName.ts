import { useMembership } from '../../hooks/useSession';

/** Returns the name of the school `schoolId`, or else of all that the membership can see. */
export function useScopeName(schoolId: string | undefined): string {
  const { schools, school, organisation } = useMembership();
  return (schools.find(({ id }) => id === schoolId) ?? school ?? organisation)
    .name;
}
