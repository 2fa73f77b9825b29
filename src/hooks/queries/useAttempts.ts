import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  AssessmentOverview,
  Attempt,
  AttemptStart,
} from '../../services/api/schema';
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
import { assignmentKeys } from './useAssignments';
import { useScreenQuery } from './useScreenQuery';

export const attemptKeys = {
  overview: ({ assignmentId, assessmentId }: AttemptStart) =>
    [...assignmentKeys.all, 'assessment', assignmentId, assessmentId] as const,
  detail: (submissionId: string | undefined) =>
    ['attempts', submissionId] as const,
};

export function useAssessmentOverview(
  target: AttemptStart,
): UseQueryResult<AssessmentOverview> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = attemptKeys.overview(target);
  useSocketEvent(
    'attempt:change',
    () => void queryClient.invalidateQueries({ queryKey }),
  );
  return useScreenQuery({
    queryKey,
    queryFn: () =>
      api.get('/assignments/{assignment_id}/assessments/{assessment_id}', {
        path: {
          assignment_id: target.assignmentId,
          assessment_id: target.assessmentId,
        },
      }),
    refetchInterval: ({ state }) => getOpeningDelayMs(state.data),
  });
}

const MAX_OPENING_DELAY_MS = 60 * 60 * 1000;

/** Returns when to refetch, so that Start appears by itself for a class that is waiting. */
function getOpeningDelayMs(
  overview: AssessmentOverview | undefined,
): number | false {
  if (overview?.availability !== 'notOpen' || !overview.opensAt) {
    return false;
  }
  const delayMs =
    Date.parse(overview.opensAt) - Date.parse(overview.serverTime);
  return Math.min(delayMs + 1, MAX_OPENING_DELAY_MS);
}

export function useStartAttempt(
  target: AttemptStart,
): UseMutationResult<Attempt, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const overviewKey = attemptKeys.overview(target);
  return useMutation({
    mutationFn: () => api.post('/submissions', { body: target }),
    // Both are cached now, so that the attempt resumes even if the connection drops at once.
    onSuccess: attempt => {
      queryClient.setQueryData<LocalAttempt>(
        attemptKeys.detail(attempt.id),
        cached => cached ?? createLocalAttempt(attempt),
      );
      queryClient.setQueryData<AssessmentOverview>(
        overviewKey,
        overview =>
          overview && {
            ...overview,
            attempts: [
              ...overview.attempts.filter(({ id }) => id !== attempt.id),
              attempt,
            ],
          },
      );
    },
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: overviewKey }),
  });
}

/** The query is disabled while `submissionId` is undefined. */
export function useAttempt(
  submissionId: string | undefined,
): UseQueryResult<LocalAttempt> {
  const { api, queryClient, syncQueue } = useSession().services;
  const queryKey = attemptKeys.detail(submissionId);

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
