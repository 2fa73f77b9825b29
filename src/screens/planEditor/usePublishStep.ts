import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useValidatePlan } from '../../hooks/queries/usePlans';
import { showToast } from '../../store/toastStore';
import type { PlanDraft } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

export interface PublishStep {
  /** Saves and validates the plan. The step opens only if the plan is complete. */
  open: () => void;
  close: () => void;
  isOpen: boolean;
  isValidating: boolean;
  /** Why the step did not open. It clears at the next edit. */
  error: Error | null;
}

export function usePublishStep({
  draft,
  hasUploads,
  savePlan,
}: PlanEditorState): PublishStep {
  const { t } = useTranslation();
  const validatePlan = useValidatePlan();
  const validation = useMutation<undefined, Error, PlanDraft>({
    mutationFn: () => savePlan().then(plan => validatePlan(plan.id)),
  });

  // The builder completes a question without changing `draft`.
  useFocusEffect(validation.reset);

  return {
    open: () =>
      hasUploads
        ? showToast(t('planEditor.waitForUploads'), 'error')
        : validation.mutate(draft),
    close: validation.reset,
    isOpen: validation.isSuccess,
    isValidating: validation.isPending,
    error: validation.variables === draft ? validation.error : null,
  };
}
