import { useCallback } from 'react';
import { useStore } from 'zustand';

import {
  buildRequest,
  type Method,
  type RequestOptions,
  type Route,
} from '../services/api/operations';
import type { SyncEntry } from '../services/sync/SyncQueue';
import { useMembership, useSession } from './useSession';

type EnqueueRequest = <M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  options: RequestOptions<M, R> & Pick<SyncEntry, 'key' | 'staleQueryKeys'>,
) => Promise<void>;

/** Returns a function that stores a request and sends it when possible. It must be idempotent. */
export function useEnqueueRequest(): EnqueueRequest {
  const { syncQueue } = useSession().services;
  const membershipId = useMembership().id;
  return useCallback<EnqueueRequest>(
    (method, route, options) =>
      syncQueue.enqueue({
        key: options.key,
        staleQueryKeys: options.staleQueryKeys,
        membershipId,
        request: buildRequest(method, route, options),
      }),
    [syncQueue, membershipId],
  );
}

export function useSyncEntries<Selected>(
  select: (entries: SyncEntry[]) => Selected,
): Selected {
  return useStore(useSession().services.syncQueue.store, state =>
    select(state.entries),
  );
}
