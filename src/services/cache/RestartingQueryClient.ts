import {
  type InvalidateOptions,
  type InvalidateQueryFilters,
  matchQuery,
  QueryClient,
} from '@tanstack/react-query';

/**
 * On invalidation, `QueryClient` restarts a running fetch only if its query is active and has data.
 * It takes any other's response as fresh, although that can predate the change. This client cancels
 * those too, so that they are fetched again: at once if active, and otherwise on becoming active.
 */
export class RestartingQueryClient extends QueryClient {
  override invalidateQueries(
    filters: InvalidateQueryFilters = {},
    options?: InvalidateOptions,
  ): Promise<void> {
    if (filters.refetchType !== 'none') {
      void this.cancelQueries({
        predicate: query =>
          (query.state.data === undefined || !query.isActive()) &&
          matchQuery(filters, query),
      });
    }
    return super.invalidateQueries(filters, options);
  }
}
