import {
  type InvalidateOptions,
  type InvalidateQueryFilters,
  matchQuery,
  QueryClient,
} from '@tanstack/react-query';

/**
 * On invalidation, `QueryClient` restarts a running fetch only if its query already has data.
 * It keeps a first fetch, whose response can predate the change. This client restarts both.
 */
export class RestartingQueryClient extends QueryClient {
  override invalidateQueries(
    filters: InvalidateQueryFilters = {},
    options?: InvalidateOptions,
  ): Promise<void> {
    if (filters.refetchType !== 'none') {
      void this.cancelQueries({
        predicate: query =>
          query.state.data === undefined && matchQuery(filters, query),
      });
    }
    return super.invalidateQueries(filters, options);
  }
}
