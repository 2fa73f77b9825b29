import { useFetchPlan, useSavePlan } from '../../hooks/queries/usePlans';
import { type AutosaveResult, useAutosave } from '../../hooks/useAutosave';
import {
  type MediaUploads,
  useMediaUploads,
} from '../../hooks/useMediaUploads';
import type { PlanDetail } from '../../services/api/schema';
import { moveItem } from '../../utils/moveItem';
import {
  type ActivityDraft,
  buildPlanContent,
  createPlanDraft,
  type PlanDraft,
} from './planDraft';

export interface PlanEditorState
  extends AutosaveResult<PlanDraft, PlanDetail>, MediaUploads {
  updateDetails: (changes: Partial<PlanDraft>) => void;
  addActivity: (activity: ActivityDraft) => void;
  updateActivity: (activityId: string, changes: Partial<ActivityDraft>) => void;
  moveActivity: (fromIndex: number, toIndex: number) => void;
  removeActivity: (activityId: string) => void;
}

/** `plan` is null for a new plan, which its first edit creates on the server. */
export function usePlanEditor(
  planId: string,
  plan: PlanDetail | null,
): PlanEditorState {
  const { mutateAsync: savePlan } = useSavePlan(planId);
  const autosaveResult = useAutosave({
    draftKey: `plan:${planId}`,
    saved: plan,
    createDraft: createPlanDraft,
    saveDraft: (draft, stamp) =>
      savePlan({ ...buildPlanContent(draft), ...stamp }),
    fetchSaved: useFetchPlan(planId),
  });
  const { autosave } = autosaveResult;

  function updateActivities(
    update: (activities: ActivityDraft[]) => ActivityDraft[],
  ): void {
    autosave.updateDraft(draft => ({
      ...draft,
      activities: update(draft.activities),
    }));
  }

  function updateActivity(
    activityId: string,
    changes: Partial<ActivityDraft>,
  ): void {
    updateActivities(activities =>
      activities.map(activity =>
        activity.id === activityId ? { ...activity, ...changes } : activity,
      ),
    );
  }

  const mediaUploads = useMediaUploads((activityId, media, { durationSec }) => {
    updateActivity(activityId, {
      media,
      durationSec: durationSec ? Math.ceil(durationSec) : null,
    });
  });

  return {
    ...autosaveResult,
    ...mediaUploads,
    updateActivity,
    updateDetails: changes =>
      autosave.updateDraft(draft => ({ ...draft, ...changes })),
    addActivity: activity =>
      updateActivities(activities => [...activities, activity]),
    moveActivity: (fromIndex, toIndex) =>
      updateActivities(activities => moveItem(activities, fromIndex, toIndex)),
    removeActivity: activityId => {
      mediaUploads.cancelUpload(activityId);
      updateActivities(activities =>
        activities.filter(({ id }) => id !== activityId),
      );
    },
  };
}
