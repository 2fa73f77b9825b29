import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../../services/api/schema';

/** The options of `useScreenInfiniteQuery` that every paginated list shares. */
export const offsetPagination = {
  initialPageParam: 0,
  getNextPageParam: <LastPage extends Page>(page: LastPage): number | null =>
    page.nextOffset,
};

export function flattenPages<Item>({
  pages,
}: InfiniteData<Page & { items: Item[] }>): Item[] {
  return pages.flatMap(page => page.items);
}

export type Pagination = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
>;

/** A list can reach its end repeatedly, which must not restart the request in flight. */
export function fetchNextPage(pagination: Pagination | undefined): void {
  if (pagination?.hasNextPage) {
    void pagination.fetchNextPage({ cancelRefetch: false });
  }
}
