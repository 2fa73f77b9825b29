import { type QueryKey, useQueryClient } from '@tanstack/react-query';

/** Returns a callback that invalidates the queries under `queryKey`, for use as an event handler. */
export function useInvalidateQuery(queryKey: QueryKey): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey });
}
