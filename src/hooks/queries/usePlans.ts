import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  PlanDeletion,
  PlanDetail,
  PlanSave,
  PlanSummary,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';

export const planKeys = {
  all: ['plans'] as const,
  list: () => [...planKeys.all, 'list'] as const,
  detail: (planId: string) => [...planKeys.all, 'detail', planId] as const,
};

function cachePlan(queryClient: QueryClient, plan: PlanDetail): void {
  queryClient.setQueryData(planKeys.detail(plan.id), plan);
  void queryClient.invalidateQueries({
    queryKey: planKeys.list(),
    refetchType: 'none',
  });
}

export function usePlans(): UseInfiniteQueryResult<PlanSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: planKeys.list(),
    queryFn: ({ pageParam }) =>
      api.get('/plans', { query: { offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<PlanSummary>,
  });
}

export function useFetchPlan(planId: string): () => Promise<PlanDetail> {
  const api = useApi();
  return () => api.get('/plans/{plan_id}', { path: { plan_id: planId } });
}

export function usePlan(planId: string): UseQueryResult<PlanDetail> {
  return useQuery({
    queryKey: planKeys.detail(planId),
    queryFn: useFetchPlan(planId),
  });
}

export function useSavePlan(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanSave> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body =>
      api.put('/plans/{plan_id}', { path: { plan_id: planId }, body }),
    onSuccess: plan => cachePlan(queryClient, plan),
  });
}

export function usePublishPlan(): UseMutationResult<
  PlanDetail,
  Error,
  PlanDetail
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, version }) =>
      api.post('/plans/{plan_id}/publish', {
        path: { plan_id: id },
        body: { version },
      }),
    onSuccess: plan => cachePlan(queryClient, plan),
  });
}

export function useDeletePlan(): UseMutationResult<
  PlanDeletion,
  Error,
  string
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: planId =>
      api.delete('/plans/{plan_id}', { path: { plan_id: planId } }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: planKeys.list() }),
  });
}
