import { useIsFocused } from '@react-navigation/native';
import {
  onlineManager,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Attempt, AttemptStart } from '../../services/api/schema';
import { shouldRetryQuery } from '../../services/cache/queryClient';
import {
  applyAttemptEntry,
  createLocalAttempt,
  filterAttemptEntries,
  type LocalAttempt,
  mergeLocalEdits,
} from '../../services/sync/attempts';
import type { AutosaveStatus } from '../../services/sync/Autosave';
import { useIsOnline } from '../useIsOnline';
import { useApi, useSession } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { useSyncEntries } from '../useSyncQueue';
import { cacheAttemptSummary } from './useAssessmentOverview';
import { assignmentKeys } from './useAssignments';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenQuery } from './useScreenQuery';

export const attemptKeys = {
  all: ['attempts'] as const,
  detail: (submissionId: string | undefined) =>
    [...attemptKeys.all, submissionId] as const,
};

export function useStartAttempt(
  target: AttemptStart,
): UseMutationResult<Attempt, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/submissions', { body: target }),
    // Both are cached now, so that the attempt resumes even if the connection drops at once.
    onSuccess: attempt => {
      queryClient.setQueryData<LocalAttempt>(
        attemptKeys.detail(attempt.id),
        cached => cached ?? createLocalAttempt(attempt),
      );
      cacheAttemptSummary(queryClient, attempt);
    },
    onError: useInvalidateQuery(assignmentKeys.assessmentOverview(target)),
  });
}

/** The query is disabled while `submissionId` is undefined. */
export function useAttempt(
  submissionId: string | undefined,
): UseQueryResult<LocalAttempt> {
  const { api, queryClient, syncQueue } = useSession().services;
  const queryKey = attemptKeys.detail(submissionId);
  const isFocused = useIsFocused();

  // The overview under an attempt's screen has this query too, and must not refetch it again.
  function refetchIfFocused(): void {
    if (isFocused && submissionId) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }
  useSocketEvent('attempt:change', refetchIfFocused);
  useSocketEvent('connect', refetchIfFocused);

  async function fetchAttempt(id: string): Promise<LocalAttempt> {
    const previous = queryClient.getQueryData<LocalAttempt>(queryKey);
    await syncQueue.restored;
    // Read before the request, since an entry can be acknowledged and still miss the response.
    const entries = filterAttemptEntries(
      syncQueue.store.getState().entries,
      id,
    );
    const response = await api.get('/submissions/{submission_id}', {
      path: { submission_id: id },
    });
    const fetched = entries.reduce(
      applyAttemptEntry,
      createLocalAttempt(response),
    );
    const current = queryClient.getQueryData<LocalAttempt>(queryKey);
    return current
      ? mergeLocalEdits(fetched, previous ?? fetched, current)
      : fetched;
  }

  return useScreenQuery({
    queryKey,
    queryFn: submissionId ? () => fetchAttempt(submissionId) : skipToken,
    // The device's clock may have been changed while the app was in the background.
    refetchOnWindowFocus: 'always',
    // The socket's `connect` refetches a cached attempt, so coming online must not, nor resume a retry.
    refetchOnReconnect: false,
    retry: (failureCount, error) =>
      shouldRetryQuery(failureCount, error) &&
      (onlineManager.isOnline() || !queryClient.getQueryData(queryKey)),
  });
}

type AttemptSyncStatus = Exclude<AutosaveStatus, 'conflict'>;

export function useAttemptSyncStatus(submissionId: string): AttemptSyncStatus {
  const isOnline = useIsOnline();
  return useSyncEntries(allEntries => {
    const entries = filterAttemptEntries(allEntries, submissionId);
    if (entries.length === 0) {
      return 'saved';
    }
    if (entries.some(({ errorCode }) => errorCode)) {
      return 'failed';
    }
    return isOnline ? 'pending' : 'retrying';
  });
}
