import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

interface ScreenQueryOptions {
  queryKey: QueryKey;
  enabled?: unknown;
  staleTime?: unknown;
}

/**
 * Disables a query while its screen is unfocused, and fetches it once when the user returns, unless
 * its own `staleTime` has not elapsed. Unlike `subscribed: false`, `enabled: false` keeps the
 * observer, so the data is not garbage-collected and still receives `setQueryData`.
 */
export function useScreenQueryOptions<Options extends ScreenQueryOptions>(
  options: Options,
): Options {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const markAsStale = useEffectEvent(() => {
    if (options.staleTime === undefined) {
      void queryClient.invalidateQueries({
        queryKey: options.queryKey,
        refetchType: 'none',
      });
    }
  });

  // The cleanup precedes the effect in which React Query re-enables and fetches a stale query.
  useEffect(() => {
    if (!isFocused) {
      return () => markAsStale();
    }
  }, [isFocused]);

  return isFocused ? options : { ...options, enabled: false };
}

export function useScreenQuery<Fetched, Selected = Fetched>(
  options: UseQueryOptions<Fetched, Error, Selected>,
): UseQueryResult<NoInfer<Selected>> {
  return useQuery(useScreenQueryOptions(options));
}

export function useScreenInfiniteQuery<Page, Selected = InfiniteData<Page>>(
  options: UseInfiniteQueryOptions<Page, Error, Selected, QueryKey, number>,
): UseInfiniteQueryResult<NoInfer<Selected>> {
  return useInfiniteQuery(useScreenQueryOptions(options));
}
