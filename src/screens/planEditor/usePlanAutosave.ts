import { useFetchPlan, useSavePlan } from '../../hooks/queries/usePlans';
import {
  type AutosaveResult,
  useAutosave,
  useStoredDrafts,
} from '../../hooks/useAutosave';
import type { PlanDetail } from '../../services/api/schema';
import type { StoredDraft } from '../../services/sync/DraftStore';
import { buildPlanContent, createPlanDraft, type PlanDraft } from './planDraft';

const DRAFT_KEY_PREFIX = 'plan:';

/** `plan` is null for a new plan, which its first edit creates on the server. */
export function usePlanAutosave(
  planId: string,
  plan: PlanDetail | null,
): AutosaveResult<PlanDraft, PlanDetail> {
  const { mutateAsync: savePlan } = useSavePlan(planId);
  return useAutosave({
    draftKey: DRAFT_KEY_PREFIX + planId,
    saved: plan,
    createDraft: createPlanDraft,
    saveDraft: (draft, stamp) =>
      savePlan({ ...buildPlanContent(draft), ...stamp }),
    fetchSaved: useFetchPlan(planId),
  });
}

export function useStoredPlanDrafts(): Map<
  string,
  StoredDraft<PlanDraft, PlanDetail>
> {
  return useStoredDrafts(DRAFT_KEY_PREFIX);
}
