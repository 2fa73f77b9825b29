import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  BulkRelease,
  BulkReleaseOutcome,
  Gradebook,
  GradebookColumn,
  GradingQueueItem,
  OverrideDetail,
  OverrideSave,
  TimeWindow,
} from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { useApi } from '../useSession';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenQuery } from './useScreenQuery';

export const LIVE_REFETCH_INTERVAL_MS = 15_000;

export const gradebookKeys = {
  all: ['gradebook'] as const,
  summaries: () => [...gradebookKeys.all, 'summary'] as const,
  grid: (classId: string) =>
    [...gradebookKeys.summaries(), 'grid', classId] as const,
  queue: () => [...gradebookKeys.summaries(), 'queue'] as const,
  review: (submissionId: string) =>
    [...gradebookKeys.all, 'review', submissionId] as const,
};

export function useInvalidateGradebook(
  queryKey: QueryKey = gradebookKeys.summaries(),
): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey });
}

export function useGradebook(classId: string): UseQueryResult<Gradebook> {
  const api = useApi();
  return useScreenQuery({
    queryKey: gradebookKeys.grid(classId),
    queryFn: () =>
      api.get('/classes/{class_id}/gradebook', { path: { class_id: classId } }),
    refetchInterval: ({ state }) =>
      state.data?.rows.some(row =>
        row.cells.some(cell => cell.state === 'inProgress'),
      )
        ? LIVE_REFETCH_INTERVAL_MS
        : false,
  });
}

export function useGradingQueue(): UseQueryResult<GradingQueueItem[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: gradebookKeys.queue(),
    queryFn: async () => (await api.get('/grading-queue')).items,
  });
}

export function useExportGradebook(
  classId: string,
): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: fileName =>
      api.shareDownload('/classes/{class_id}/gradebook/export', {
        path: { class_id: classId },
        fileName,
      }),
    onError: error => showErrorToast(error),
  });
}

export function useReleaseResults(
  classId: string,
): UseMutationResult<BulkReleaseOutcome, Error, BulkRelease> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      api.post('/classes/{class_id}/gradebook/release', {
        path: { class_id: classId },
        body,
      }),
    onSuccess: useInvalidateQuery(gradebookKeys.all),
  });
}

export function useSaveOverride(
  column: GradebookColumn,
  studentId: string,
): UseMutationResult<OverrideDetail, Error, OverrideSave> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      api.put(
        '/assignments/{assignment_id}/assessments/{assessment_id}/overrides/{student_id}',
        {
          path: {
            assignment_id: column.assignmentId,
            assessment_id: column.assessmentId,
            student_id: studentId,
          },
          body,
        },
      ),
    onSuccess: useInvalidateGradebook(gradebookKeys.all),
  });
}

export function useSaveWindow(
  column: GradebookColumn,
): UseMutationResult<undefined, Error, TimeWindow> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      api.put(
        '/assignments/{assignment_id}/assessments/{assessment_id}/window',
        {
          path: {
            assignment_id: column.assignmentId,
            assessment_id: column.assessmentId,
          },
          body,
        },
      ),
    onSuccess: useInvalidateGradebook(gradebookKeys.all),
  });
}
