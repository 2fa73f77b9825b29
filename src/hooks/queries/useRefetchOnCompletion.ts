import type { QueryKey } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';

import { useSocketEvent } from '../useSocketEvent';
import { useInvalidateQuery } from './useInvalidateQuery';

/** A class can finish an activity together, which must not cause one request per student. */
const REFETCH_INTERVAL_MS = 3_000;

/** Invalidates `queryKey` when a student of `classId` completes a home activity. */
export function useRefetchOnCompletion(
  classId: string,
  queryKey: QueryKey,
): void {
  const invalidateQuery = useThrottledCallback(
    useInvalidateQuery(queryKey),
    REFETCH_INTERVAL_MS,
  );
  useSocketEvent('completion:change', change => {
    if (change.classId === classId) {
      invalidateQuery();
    }
  });
}
