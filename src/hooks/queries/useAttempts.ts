import {
  useMutation,
  type UseMutationResult,
  useQuery,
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
  applyAttemptSave,
  createLocalAttempt,
  filterAttemptEntries,
  listAnswerSaves,
  type LocalAttempt,
} from '../../services/sync/attempts';
import type { AutosaveStatus } from '../../services/sync/Autosave';
import { useIsOnline } from '../useIsOnline';
import { useApi, useSession } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { useSyncEntries } from '../useSyncQueue';
import { assignmentKeys } from './useAssignments';

export const attemptKeys = {
  overview: ({ assignmentId, assessmentId }: AttemptStart) =>
    [...assignmentKeys.all, 'assessment', assignmentId, assessmentId] as const,
  detail: (submissionId: string) => ['attempts', submissionId] as const,
};

export function useAssessmentOverview(
  target: AttemptStart,
): UseQueryResult<AssessmentOverview> {
  const api = useApi();
  return useQuery({
    queryKey: attemptKeys.overview(target),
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

export function useAttempt(submissionId: string): UseQueryResult<LocalAttempt> {
  const { api, syncQueue } = useSession().services;
  const query = useQuery({
    queryKey: attemptKeys.detail(submissionId),
    queryFn: async ({ client, queryKey }) => {
      // The response can lack what was queued before the request and what was edited during it.
      await syncQueue.restored;
      const entries = filterAttemptEntries(
        syncQueue.store.getState().entries,
        submissionId,
      );
      const fetched = await api.get('/submissions/{submission_id}', {
        path: { submission_id: submissionId },
      });
      const cached = client.getQueryData<LocalAttempt>(queryKey);
      const attempt = entries.reduce(
        applyAttemptEntry,
        createLocalAttempt(fetched),
      );
      return {
        ...applyAttemptSave(attempt, {
          answers: cached && listAnswerSaves(cached),
        }),
        isConfirmed: attempt.isConfirmed || Boolean(cached?.isConfirmed),
      };
    },
    // The device's clock may have been changed while the app was in the background.
    refetchOnWindowFocus: 'always',
  });
  useSocketEvent('attempt:change', () => void query.refetch());
  useSocketEvent('connect', () => void query.refetch());
  return query;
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
