import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePublishPlan } from '../../hooks/queries/usePlans';
import { showToast } from '../../store/toastStore';
import type { PlanDraft } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

interface Publishing {
  publishPlan: () => void;
  isPublishing: boolean;
  /** Why the last attempt failed. It clears at the next edit. */
  publishError: Error | null;
}

export function usePublishing({
  autosave,
  draft,
  saved: savedPlan,
}: PlanEditorState): Publishing {
  const { t } = useTranslation();
  const { mutateAsync: publishSavedPlan } = usePublishPlan();
  const publication = useMutation({
    mutationFn: async (attemptedDraft: PlanDraft) => {
      if (!savedPlan) {
        // An untouched new plan is saved too, so that the server names what it lacks.
        autosave.updateDraft(() => attemptedDraft);
      }
      const { saved, error } = await autosave.flush();
      if (error || !saved) {
        throw error;
      }
      await publishSavedPlan(saved).then(plan => autosave.receiveSaved(plan));
    },
    onSuccess: () => showToast(t('planEditor.published')),
  });

  return {
    publishPlan: () => publication.mutate(draft),
    isPublishing: publication.isPending,
    publishError: publication.variables === draft ? publication.error : null,
  };
}
