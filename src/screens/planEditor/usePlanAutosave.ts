import { useStore } from 'zustand';

import { useFetchPlan, useSavePlan } from '../../hooks/queries/usePlans';
import { type AutosaveResult, useAutosave } from '../../hooks/useAutosave';
import { useSession } from '../../hooks/useSession';
import type { PlanDetail } from '../../services/api/schema';
import type { StoredDraft } from '../../services/sync/DraftStore';
import { buildPlanContent, createPlanDraft, type PlanDraft } from './planDraft';

const DRAFT_KEY_PREFIX = 'plan:';

export interface StoredPlanDraft extends StoredDraft<PlanDraft, PlanDetail> {
  planId: string;
}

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

/** The plans with edits that exist only on this device. */
export function useStoredPlanDrafts(): StoredPlanDraft[] {
  const draftsByKey = useStore(useSession().services.drafts.store);
  return Object.entries(draftsByKey)
    .filter(([draftKey]) => draftKey.startsWith(DRAFT_KEY_PREFIX))
    .map(([draftKey, stored]) => ({
      ...(stored as StoredDraft<PlanDraft, PlanDetail>),
      planId: draftKey.slice(DRAFT_KEY_PREFIX.length),
    }));
}
