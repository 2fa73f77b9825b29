import type { AutosaveResult } from '../../hooks/useAutosave';
import {
  type MediaUploads,
  useMediaUploads,
} from '../../hooks/useMediaUploads';
import type { PlanDetail } from '../../services/api/schema';
import { moveItem } from '../../utils/moveItem';
import type { ActivityDraft, PlanDraft } from './planDraft';
import { usePlanAutosave } from './usePlanAutosave';

export interface PlanEditorState
  extends AutosaveResult<PlanDraft, PlanDetail>, MediaUploads {
  /** The activities of a published plan that students cannot see yet. */
  unpublishedActivities: ActivityDraft[];
  isActivitySaved: (activityId: string) => boolean;
  updateDetails: (changes: Partial<PlanDraft>) => void;
  /** Does nothing if the draft already has an activity with this id. */
  addActivity: (activity: ActivityDraft) => void;
  updateActivity: (activityId: string, changes: Partial<ActivityDraft>) => void;
  moveActivity: (fromIndex: number, toIndex: number) => void;
  removeActivity: (activityId: string) => void;
  /** Resolves to the plan with every edit saved, or rejects with the save's error. */
  savePlan: () => Promise<PlanDetail>;
}

function listUnpublishedActivities(
  draft: PlanDraft,
  saved: PlanDetail | null,
): ActivityDraft[] {
  if (saved?.status !== 'published') {
    return [];
  }
  const published = saved.activities.filter(({ isPublished }) => isPublished);
  const publishedIds = new Set(published.map(({ id }) => id));
  return draft.activities.filter(({ id }) => !publishedIds.has(id));
}

export function usePlanEditor(
  planId: string,
  plan: PlanDetail | null,
): PlanEditorState {
  const autosaveResult = usePlanAutosave(planId, plan);
  const { autosave } = autosaveResult;

  function updateDetails(changes: Partial<PlanDraft>): void {
    autosave.updateDraft(draft => ({ ...draft, ...changes }));
  }

  function updateActivities(
    update: (activities: ActivityDraft[]) => ActivityDraft[],
  ): void {
    autosave.updateDraft(draft => ({
      ...draft,
      activities: update(draft.activities),
    }));
  }

  function addActivity(activity: ActivityDraft): void {
    updateActivities(activities =>
      activities.some(({ id }) => id === activity.id)
        ? activities
        : [...activities, activity],
    );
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

  function removeActivity(activityId: string): void {
    mediaUploads.cancelUpload(activityId);
    updateActivities(activities =>
      activities.filter(({ id }) => id !== activityId),
    );
  }

  async function savePlan(): Promise<PlanDetail> {
    if (!autosaveResult.saved) {
      // Marks an untouched new plan as edited, so that the flush creates it.
      autosave.updateDraft(draft => draft);
    }
    const { saved, error } = await autosave.flush();
    if (error || !saved) {
      throw error;
    }
    return saved;
  }

  const mediaUploads = useMediaUploads((activityId, media, file) => {
    const durationSec = media.durationSec ?? file.durationSec;
    updateActivity(activityId, {
      media,
      durationSec: durationSec ? Math.ceil(durationSec) : null,
    });
  });

  return {
    ...autosaveResult,
    ...mediaUploads,
    unpublishedActivities: listUnpublishedActivities(
      autosaveResult.draft,
      autosaveResult.saved,
    ),
    isActivitySaved: activityId =>
      Boolean(
        autosaveResult.saved?.activities.some(({ id }) => id === activityId),
      ),
    updateDetails,
    addActivity,
    updateActivity,
    moveActivity: (fromIndex, toIndex) =>
      updateActivities(activities => moveItem(activities, fromIndex, toIndex)),
    removeActivity,
    savePlan,
  };
}
