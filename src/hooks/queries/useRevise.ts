import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ClassSummary, ReviseItem } from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';

interface ReviseFilters {
  classId: string | undefined;
  search: string;
}

export const reviseKeys = {
  all: ['revise'] as const,
  classes: () => [...reviseKeys.all, 'classes'] as const,
  items: (filters: ReviseFilters) =>
    [...reviseKeys.all, 'items', filters] as const,
};

export function useReviseItems(
  filters: ReviseFilters,
): UseInfiniteQueryResult<ReviseItem[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: reviseKeys.items(filters),
    queryFn: ({ pageParam }) =>
      api.get('/revise', { query: { ...filters, offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<ReviseItem>,
  });
}

export function useReviseClasses(): UseQueryResult<ClassSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: reviseKeys.classes(),
    queryFn: async () => (await api.get('/revise/classes')).items,
  });
}
