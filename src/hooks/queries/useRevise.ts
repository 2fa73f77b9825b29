import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ClassSummary,
  ReviseItem,
  RevisePage,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { flattenPages, offsetPagination } from './pagination';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

interface ReviseFilters {
  classId: string | undefined;
  search: string;
}

const reviseKeys = {
  all: ['revise'] as const,
  classes: () => [...reviseKeys.all, 'classes'] as const,
  items: (filters: ReviseFilters) =>
    [...reviseKeys.all, 'items', filters] as const,
};

export function useReviseItems(
  filters: ReviseFilters,
): UseInfiniteQueryResult<ReviseItem[]> {
  const api = useApi();
  const queryClient = useQueryClient();

  /** The class's part of the unfiltered feed shows at once, and is all there is offline. */
  function selectLoadedItems(): InfiniteData<RevisePage, number> | undefined {
    const allClasses = queryClient.getQueryData<InfiniteData<RevisePage>>(
      reviseKeys.items({ ...filters, classId: undefined }),
    );
    const items =
      allClasses &&
      flattenPages<ReviseItem>(allClasses).filter(
        ({ schoolClass }) => schoolClass.id === filters.classId,
      );
    return items?.length
      ? { pages: [{ items, nextOffset: null }], pageParams: [0] }
      : undefined;
  }

  return useScreenInfiniteQuery({
    queryKey: reviseKeys.items(filters),
    queryFn: ({ pageParam }) =>
      api.get('/revise', { query: { ...filters, offset: pageParam } }),
    ...offsetPagination,
    select: flattenPages<ReviseItem>,
    placeholderData: selectLoadedItems,
  });
}

export function useReviseClasses(): UseQueryResult<ClassSummary[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: reviseKeys.classes(),
    queryFn: async () => (await api.get('/revise/classes')).items,
  });
}
