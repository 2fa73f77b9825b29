import { v4 as generateUuid } from 'uuid';

import type {
  ActivityDetail,
  ActivityType,
  PlanDetail,
  PlanSave,
} from '../../services/api/schema';

export type ActivityDraft = Pick<
  ActivityDetail,
  | 'id'
  | 'phase'
  | 'type'
  | 'title'
  | 'media'
  | 'body'
  | 'linkUrl'
  | 'durationSec'
>;

export interface PlanDraft extends Pick<
  PlanDetail,
  'title' | 'subject' | 'grade' | 'objectives'
> {
  activities: ActivityDraft[];
}

export const MAX_TITLE_LENGTH = 200;

export function createPlanDraft(plan: PlanDetail | null): PlanDraft {
  return (
    plan ?? {
      title: '',
      subject: '',
      grade: '',
      objectives: '',
      activities: [],
    }
  );
}

export function createActivityDraft(type: ActivityType): ActivityDraft {
  return {
    id: generateUuid(),
    type,
    phase: 'home',
    title: '',
    media: null,
    body: null,
    linkUrl: null,
    durationSec: null,
  };
}

export function buildPlanContent({
  title,
  subject,
  grade,
  objectives,
  activities,
}: PlanDraft): Omit<PlanSave, 'version' | 'saveId'> {
  return {
    title,
    subject,
    grade,
    objectives,
    activities: activities.map(activity => ({
      id: activity.id,
      type: activity.type,
      phase: activity.phase,
      title: activity.title,
      body: activity.body,
      linkUrl: activity.linkUrl,
      mediaId: activity.media?.id,
      durationSec: activity.durationSec,
    })),
  };
}
