import {
  type QueryClient,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  PlanDeletion,
  PlanDetail,
  PlanDuplication,
  PlanPublication,
  PlanSave,
  PlanScope,
  PlanSummary,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

export const planKeys = {
  all: ['plans'] as const,
  lists: () => [...planKeys.all, 'list'] as const,
  list: (scope: PlanScope, search: string) =>
    [...planKeys.lists(), scope, search] as const,
  detail: (planId: string) => [...planKeys.all, 'detail', planId] as const,
};

export function cachePlan(queryClient: QueryClient, plan: PlanDetail): void {
  queryClient.setQueryData(planKeys.detail(plan.id), plan);
  void queryClient.invalidateQueries({ queryKey: planKeys.lists() });
}

export function usePlans(
  scope: PlanScope = 'mine',
  search = '',
): UseInfiniteQueryResult<PlanSummary[]> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: planKeys.list(scope, search),
    queryFn: ({ pageParam }) =>
      api.get('/plans', { query: { scope, search, offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<PlanSummary>,
  });
}

export function useFetchPlan(planId: string): () => Promise<PlanDetail> {
  const api = useApi();
  return () => api.get('/plans/{plan_id}', { path: { plan_id: planId } });
}

/** A plan that `isNew` is fetched only after its first save. */
export function usePlan(
  planId: string,
  { isNew = false } = {},
): UseQueryResult<PlanDetail> {
  return useScreenQuery({
    queryKey: planKeys.detail(planId),
    queryFn: useFetchPlan(planId),
    enabled: query => !isNew || query.state.data !== undefined,
  });
}

export function useSavePlan(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanSave> {
  const api = useApi();
  return usePlanMutation(body =>
    api.put('/plans/{plan_id}', { path: { plan_id: planId }, body }),
  );
}

/** Returns a function that rejects with `plan_incomplete` if publishing would. */
export function useValidatePlan(): (planId: string) => Promise<undefined> {
  const api = useApi();
  return planId =>
    api.post('/plans/{plan_id}/validate', { path: { plan_id: planId } });
}

export function usePublishPlan(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanPublication> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      api.post('/plans/{plan_id}/publish', { path: { plan_id: planId }, body }),
    onSuccess: plan => cachePlan(queryClient, plan),
    // After `stale_version`, a second attempt needs the newer version.
    onError: useInvalidateQuery(planKeys.detail(planId)),
  });
}

export function useDuplicatePlan(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanDuplication> {
  const api = useApi();
  return usePlanMutation(body =>
    api.post('/plans/{plan_id}/duplicate', { path: { plan_id: planId }, body }),
  );
}

export function useRestorePlan(
  planId: string,
): UseMutationResult<PlanDetail, Error, void> {
  const api = useApi();
  return usePlanMutation(() =>
    api.post('/plans/{plan_id}/restore', { path: { plan_id: planId } }),
  );
}

function usePlanMutation<Body>(
  mutationFn: (body: Body) => Promise<PlanDetail>,
): UseMutationResult<PlanDetail, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: result => cachePlan(queryClient, result),
  });
}

export function useDeletePlan(): UseMutationResult<
  PlanDeletion,
  Error,
  string
> {
  const api = useApi();
  return useMutation({
    mutationFn: planId =>
      api.delete('/plans/{plan_id}', { path: { plan_id: planId } }),
    onSuccess: useInvalidateQuery(planKeys.all),
  });
}
