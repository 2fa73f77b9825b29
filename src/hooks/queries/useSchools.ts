import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Account,
  OrganisationCreation,
  OrganisationSummary,
  OrganisationUpdate,
  SchoolContent,
  SchoolOverview,
  SchoolSummary,
} from '../../services/api/schema';
import { navigateWhenReady } from '../../store/navigationStore';
import { updateAccount } from '../../store/sessionStore';
import { useApi, useSession } from '../useSession';
import { useScreenQuery } from './useScreenQuery';

const schoolKeys = { overviews: ['schools', 'overviews'] as const };

export function useCreateOrganisation(): UseMutationResult<
  Account,
  Error,
  OrganisationCreation
> {
  const { services } = useSession();
  return useMutation({
    mutationFn: body => services.api.post('/organisation', { body }),
    onSuccess: account => {
      updateAccount(account);
      navigateWhenReady('Tabs', { screen: 'Roster' });
    },
    // The organisation exists if only the response was lost.
    onError: () => void services.renewSession(),
  });
}

export function useUpdateOrganisation(): UseMutationResult<
  OrganisationSummary,
  Error,
  OrganisationUpdate
> {
  const { services } = useSession();
  return useMutation({
    mutationFn: body => services.api.patch('/organisation', { body }),
    onSuccess: () => services.renewSession(),
  });
}

export function useSchoolOverviews(): UseQueryResult<SchoolOverview[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: schoolKeys.overviews,
    queryFn: async () => (await api.get('/schools')).items,
  });
}

/** Updates the school `schoolId`, or adds a school to the group if it is undefined. */
export function useSaveSchool(
  schoolId: string | undefined,
): UseMutationResult<SchoolSummary, Error, SchoolContent> {
  const { services } = useSession();
  const { api, queryClient } = services;
  return useMutation({
    mutationFn: body =>
      schoolId
        ? api.put('/schools/{school_id}', {
            path: { school_id: schoolId },
            body,
          })
        : api.post('/schools', { body }),
    onSuccess: () =>
      Promise.all([
        services.renewSession(),
        queryClient.invalidateQueries({ queryKey: schoolKeys.overviews }),
      ]),
  });
}
