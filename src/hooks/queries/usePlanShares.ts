import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  Colleague,
  PlanShareChange,
  PlanShareList,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { cachePlan, planKeys } from './usePlans';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

const shareKeys = {
  list: (planId: string) => [...planKeys.all, 'shares', planId] as const,
  colleagues: (search: string) => ['colleagues', search] as const,
};

interface SharingUpdate {
  changes: PlanShareChange[];
  /** Undefined leaves the library listing as it is. */
  isInLibrary: boolean | undefined;
}

export function useColleagues(
  search: string,
): UseInfiniteQueryResult<Colleague[]> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: shareKeys.colleagues(search),
    queryFn: ({ pageParam }) =>
      api.get('/colleagues', { query: { search, offset: pageParam } }),
    ...offsetPagination,
    placeholderData: keepPreviousData,
    select: flattenPages<Colleague>,
  });
}

export function usePlanShares(planId: string): UseQueryResult<PlanShareList> {
  const api = useApi();
  return useScreenQuery({
    queryKey: shareKeys.list(planId),
    queryFn: () =>
      api.get('/plans/{plan_id}/shares', { path: { plan_id: planId } }),
  });
}

export function useUpdateSharing(
  planId: string,
): UseMutationResult<void, Error, SharingUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { plan_id: planId };
  return useMutation({
    mutationFn: async ({ changes, isInLibrary }) => {
      const shares = await api.patch('/plans/{plan_id}/shares', {
        path,
        body: { changes },
      });
      queryClient.setQueryData(shareKeys.list(planId), shares);
      if (isInLibrary !== undefined) {
        const plan = await api.put('/plans/{plan_id}/library', {
          path,
          body: { isInLibrary },
        });
        cachePlan(queryClient, plan);
      }
    },
  });
}
