import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import {
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryPersister,
} from '@tanstack/react-query';

import { isRetryableError } from '../api/ApiError';
import type { CappedStorage } from './CappedStorage';
import { RestartingQueryClient } from './RestartingQueryClient';

/** Increment it when a response changes shape, so that entries in the old shape are dropped. */
const CACHE_FORMAT_VERSION = '3';
const STALE_TIME_MS = 5_000;

export function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && isRetryableError(error);
}

/** React Query resumes a paused retry on reconnecting, even if no focused screen uses `query`. */
function cancelInactiveRetry({ query }: QueryCacheNotifyEvent): void {
  if (query.state.fetchStatus === 'paused' && !query.isActive()) {
    void query.cancel({ revert: true });
  }
}

export function createQueryClient(persister?: QueryPersister): QueryClient {
  const queryClient = new RestartingQueryClient({
    defaultOptions: {
      queries: {
        persister,
        staleTime: STALE_TIME_MS,
        networkMode: 'offlineFirst',
        retry: shouldRetryQuery,
        retryDelay: 300,
      },
      // An offline mutation fails visibly. Work that must survive goes through the sync queue.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.getQueryCache().subscribe(cancelInactiveRetry);
  return queryClient;
}

/** Creates a client that stores each query of `membershipId` as one entry of `storage`. */
export function createPersistedQueryClient(
  storage: CappedStorage,
  membershipId: string | undefined,
): QueryClient {
  const persister = createQueryPersister({
    storage,
    prefix: membershipId,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
  const queryClient = createQueryClient(persister.persisterFn);
  // The persister stores fetched data only, so store the result of `setQueryData` here.
  queryClient.getQueryCache().subscribe(event => {
    const isManualUpdate =
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.action.manual;
    if (isManualUpdate && event.query.options.persister) {
      void persister.persistQuery(event.query as Query);
    }
  });
  return queryClient;
}
