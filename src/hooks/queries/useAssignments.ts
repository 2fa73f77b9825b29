import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssignmentCreation,
  AssignmentList,
  DueActivity,
  StudentAssignment,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { classKeys } from './useClasses';

export const assignmentKeys = {
  all: ['assignments'] as const,
  dueActivities: () => [...assignmentKeys.all, 'dueActivities'] as const,
  detail: (assignmentId: string) =>
    [...assignmentKeys.all, 'detail', assignmentId] as const,
};

export function useDueActivities(): UseInfiniteQueryResult<DueActivity[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: assignmentKeys.dueActivities(),
    queryFn: ({ pageParam }) =>
      api.get('/due-activities', { query: { offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<DueActivity>,
  });
}

export function useAssignment(
  assignmentId: string,
): UseQueryResult<StudentAssignment> {
  const api = useApi();
  return useQuery({
    queryKey: assignmentKeys.detail(assignmentId),
    queryFn: () =>
      api.get('/assignments/{assignment_id}', {
        path: { assignment_id: assignmentId },
      }),
  });
}

export function useAssignPlan(): UseMutationResult<
  AssignmentList,
  Error,
  AssignmentCreation
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.post('/assignments', { body }),
    onSuccess: () =>
      void queryClient.invalidateQueries({ queryKey: classKeys.all }),
  });
}
