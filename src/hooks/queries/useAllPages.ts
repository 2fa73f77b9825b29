import {
  type QueryKey,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useScreenQueryOptions } from './useScreenQuery';

interface CountedPage<Item> {
  items: Item[];
  totalCount: number;
}

interface AllPagesOptions<Item> {
  /** The prefix of each page's key. It must be a stable reference. */
  queryKey: QueryKey;
  pageSize: number;
  fetchPage: (range: {
    offset: number;
    limit: number;
  }) => Promise<CountedPage<Item>>;
}

export interface AllPagesResult<Item> extends Pick<
  UseQueryResult,
  'error' | 'isPaused'
> {
  data: Item[] | undefined;
  refetch: () => Promise<void>;
}

function combinePages<Item extends { id: string }>(
  pages: UseQueryResult<CountedPage<Item>>[],
): Omit<AllPagesResult<Item>, 'refetch'> {
  const items = pages.flatMap(page => page.data?.items ?? []);
  // Pages are refetched separately, so an item can briefly be on two of them.
  const itemsById = new Map(items.map(item => [item.id, item]));
  return {
    data: pages.every(page => page.data) ? [...itemsById.values()] : undefined,
    error: pages.find(page => page.error)?.error ?? null,
    isPaused: pages.some(page => page.isPaused),
  };
}

/**
 * Loads a whole paginated list, for searching on the device. Each page is a query of its own,
 * because a long list does not fit in one entry of the offline cache.
 */
export function useAllPages<Item extends { id: string }>({
  queryKey,
  pageSize,
  fetchPage,
}: AllPagesOptions<Item>): AllPagesResult<Item> {
  const queryClient = useQueryClient();
  const screenOptions = useScreenQueryOptions({ queryKey });

  function buildPageOptions(
    pageIndex: number,
  ): UseQueryOptions<CountedPage<Item>> {
    return {
      ...screenOptions,
      queryKey: [...queryKey, pageIndex],
      queryFn: () =>
        fetchPage({ offset: pageIndex * pageSize, limit: pageSize }),
    };
  }

  const totalCount = useQuery(buildPageOptions(0)).data?.totalCount ?? 0;
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));
  const pages = useQueries({
    queries: Array.from({ length: pageCount }, (_, index) =>
      buildPageOptions(index),
    ),
    combine: combinePages<Item>,
  });
  const refetch = useCallback(
    () => queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
    [queryClient, queryKey],
  );
  return { ...pages, refetch };
}
