import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useActiveSchool } from '../useActiveSchool';
import { accessCodeKeys } from './useAccessCodes';
import { classKeys } from './useClasses';

export const rosterKeys = {
  all: ['roster'] as const,
  classes: (schoolId: string, isArchived: boolean) =>
    [...rosterKeys.all, schoolId, 'classes', { isArchived }] as const,
  class: (schoolId: string, classId: string) =>
    [...rosterKeys.all, schoolId, 'class', classId] as const,
  members: (schoolId: string) =>
    [...rosterKeys.all, schoolId, 'members'] as const,
  member: (schoolId: string, membershipId: string) =>
    [...rosterKeys.all, schoolId, 'member', membershipId] as const,
};

/** A change to the active school's roster. `sendRequest` receives that school's path parameter. */
export function useRosterMutation<Result, Variables = void>(
  sendRequest: (
    path: { school_id: string },
    variables: Variables,
  ) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const school = useActiveSchool();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest({ school_id: school.id }, variables),
    onSuccess: () => {
      for (const { all } of [rosterKeys, classKeys, accessCodeKeys]) {
        void queryClient.invalidateQueries({ queryKey: all });
      }
    },
  });
}
