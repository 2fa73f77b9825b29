import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssignablePlan,
  AssignmentCreation,
  AssignmentDates,
  AssignmentList,
  AssignmentSummary,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { assignmentKeys } from './useAssignments';
import { classKeys } from './useClasses';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

export function useAssignablePlans(
  classId: string,
  search: string,
): UseInfiniteQueryResult<AssignablePlan[]> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: assignmentKeys.assignablePlans(classId, search),
    queryFn: ({ pageParam }) =>
      api.get('/classes/{class_id}/assignable-plans', {
        path: { class_id: classId },
        query: { search, offset: pageParam },
      }),
    ...offsetPagination,
    select: flattenPages<AssignablePlan>,
    placeholderData: keepPreviousData,
  });
}

export function usePlanAssignments(
  planId: string,
): UseQueryResult<AssignmentSummary[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: assignmentKeys.byPlan(planId),
    queryFn: () =>
      api.get('/plans/{plan_id}/assignments', { path: { plan_id: planId } }),
    select: ({ items }) => items,
  });
}

function useInvalidateAssignments(): () => void {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: classKeys.all });
    void queryClient.invalidateQueries({ queryKey: assignmentKeys.all });
  };
}

export function useAssignPlan(): UseMutationResult<
  AssignmentList,
  Error,
  AssignmentCreation
> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/assignments', { body }),
    onSuccess: useInvalidateAssignments(),
  });
}

export function useChangeAssignmentDates(
  assignmentId: string,
): UseMutationResult<AssignmentSummary, Error, AssignmentDates> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      api.put('/assignments/{assignment_id}/dates', {
        path: { assignment_id: assignmentId },
        body,
      }),
    onSuccess: useInvalidateAssignments(),
  });
}
