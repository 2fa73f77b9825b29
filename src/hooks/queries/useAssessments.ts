import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '../../services/api/ApiError';
import type {
  AssessmentDetail,
  AssessmentSave,
  PlanAssessment,
  QuestionScoring,
  RegradeOutcome,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { gradebookKeys } from './useGradebook';
import { useScreenQuery } from './useScreenQuery';

const assessmentKeys = {
  detail: (assessmentId: string) =>
    ['assessments', 'detail', assessmentId] as const,
  ofPlan: (planId: string) => ['assessments', 'ofPlan', planId] as const,
};

export function useFetchAssessment(
  assessmentId: string,
): () => Promise<AssessmentDetail> {
  const api = useApi();
  return () =>
    api.get('/assessments/{assessment_id}', {
      path: { assessment_id: assessmentId },
    });
}

export function useAssessment(
  assessmentId: string,
  { isEnabled = true } = {},
): UseQueryResult<AssessmentDetail> {
  return useScreenQuery({
    queryKey: assessmentKeys.detail(assessmentId),
    queryFn: useFetchAssessment(assessmentId),
    enabled: isEnabled,
    // Saving or publishing the plan changes `title` and `isPublished`.
    staleTime: 0,
  });
}

export function usePlanAssessments(
  planId: string,
): UseQueryResult<PlanAssessment[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: assessmentKeys.ofPlan(planId),
    queryFn: async () =>
      (
        await api.get('/plans/{plan_id}/assessments', {
          path: { plan_id: planId },
        })
      ).items,
    staleTime: 0,
  });
}

export function useSaveAssessment(
  assessmentId: string,
): UseMutationResult<AssessmentDetail, Error, AssessmentSave> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = assessmentKeys.detail(assessmentId);
  return useMutation({
    mutationFn: body =>
      api.put('/assessments/{assessment_id}', {
        path: { assessment_id: assessmentId },
        body,
      }),
    onSuccess: assessment =>
      void queryClient.setQueryData(queryKey, assessment),
    onError: error => {
      if (hasErrorCode(error, 'assessment_locked')) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

type CorrectionMutation = UseMutationResult<
  RegradeOutcome,
  Error,
  QuestionScoring
>;

export function useCorrection(
  assessmentId: string,
  questionId: string,
): Record<'preview' | 'save', CorrectionMutation> {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { assessment_id: assessmentId, question_id: questionId };
  return {
    preview: useMutation({
      mutationFn: body =>
        api.post(
          '/assessments/{assessment_id}/questions/{question_id}/scoring/preview',
          { path, body },
        ),
    }),
    save: useMutation({
      mutationFn: body =>
        api.put(
          '/assessments/{assessment_id}/questions/{question_id}/scoring',
          { path, body },
        ),
      onSuccess: async () => {
        void queryClient.invalidateQueries({ queryKey: gradebookKeys.all });
        await queryClient.invalidateQueries({
          queryKey: assessmentKeys.detail(assessmentId),
        });
      },
    }),
  };
}
