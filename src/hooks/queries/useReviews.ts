import { useIsFocused } from '@react-navigation/native';
import {
  notifyManager,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type {
  GradeSave,
  LateAnswerDecision,
  SubmissionReview,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import {
  gradebookKeys,
  LIVE_REFETCH_INTERVAL_MS,
  useInvalidateGradebook,
} from './useGradebook';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenQuery } from './useScreenQuery';

/** Also tells the server once the submission's late answers are on screen. */
export function useReview(
  submissionId: string,
): UseQueryResult<SubmissionReview> {
  const api = useApi();
  const path = { submission_id: submissionId };
  const query = useScreenQuery({
    queryKey: gradebookKeys.review(submissionId),
    queryFn: () => api.get('/submissions/{submission_id}/review', { path }),
    refetchInterval: ({ state }) =>
      state.data?.status === 'inProgress' ? LIVE_REFETCH_INTERVAL_MS : false,
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: (version: number) =>
      api.post('/submissions/{submission_id}/seen', {
        path,
        body: { version },
      }),
    onSuccess: useInvalidateGradebook(),
  });

  const isFocused = useIsFocused();
  const unseenVersion =
    isFocused && query.data?.hasUnseenAnswers ? query.data.version : null;
  useEffect(() => {
    if (unseenVersion !== null) {
      markSeen(unseenVersion);
    }
  }, [markSeen, submissionId, unseenVersion]);

  return query;
}

function useReviewMutation<Variables>(
  submissionId: string,
  mutationFn: (variables: Variables) => Promise<SubmissionReview>,
): UseMutationResult<SubmissionReview, Error, Variables> {
  const queryClient = useQueryClient();
  const invalidateGradebook = useInvalidateGradebook();
  const queryKey = gradebookKeys.review(submissionId);
  return useMutation({
    mutationFn,
    onSuccess: review => void queryClient.setQueryData(queryKey, review),
    onError: useInvalidateQuery(queryKey),
    onSettled: () => void invalidateGradebook(),
  });
}

interface SaveGradesVariables {
  save: GradeSave;
  shouldRelease: boolean;
  /** Called once `save` is stored, even if the release fails or the caller has unmounted. */
  onSaved: () => void;
}

export function useSaveGrades(
  submissionId: string,
): UseMutationResult<SubmissionReview, Error, SaveGradesVariables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { submission_id: submissionId };
  return useReviewMutation(
    submissionId,
    async ({ save, shouldRelease, onSaved }) => {
      const review = await api.put('/submissions/{submission_id}/review', {
        path,
        body: save,
      });
      queryClient.setQueryData(gradebookKeys.review(submissionId), review);
      // Runs after the form has received `review`, so that it never shows the previous grades.
      notifyManager.schedule(onSaved);
      return shouldRelease
        ? api.post('/submissions/{submission_id}/release', {
            path,
            body: { version: review.version },
          })
        : review;
    },
  );
}

export function useDecideLateAnswer(
  submissionId: string,
  lateAnswerId: string,
): UseMutationResult<SubmissionReview, Error, LateAnswerDecision> {
  const api = useApi();
  return useReviewMutation(submissionId, body =>
    api.put('/submissions/{submission_id}/late-answers/{late_answer_id}', {
      path: { submission_id: submissionId, late_answer_id: lateAnswerId },
      body,
    }),
  );
}
