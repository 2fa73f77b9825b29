import { v4 as generateUuid } from 'uuid';

import type {
  ActivityDetail,
  ActivityType,
  PlanDetail,
  PlanSave,
} from '../../services/api/schema';
import { webUrlSchema } from '../../utils/webUrl';

export type ActivityDraft = Pick<
  ActivityDetail,
  | 'id'
  | 'phase'
  | 'type'
  | 'title'
  | 'media'
  | 'body'
  | 'linkUrl'
  | 'snapshot'
  | 'durationSec'
>;

export interface PlanDraft extends Pick<
  PlanDetail,
  'title' | 'subject' | 'grade' | 'objectives'
> {
  activities: ActivityDraft[];
}

export const ACTIVITY_TYPES: ActivityType[] = [
  'video',
  'preread',
  'assessment',
  'image',
  'link',
  'snapshot',
];
export const MAX_TITLE_LENGTH = 200;
export const MAX_ACTIVITY_COUNT = 100;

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
    snapshot: null,
    durationSec: null,
  };
}

export function hasActivityContent(activity: ActivityDraft): boolean {
  switch (activity.type) {
    case 'video':
    case 'image':
      return activity.media !== null;
    case 'preread':
      return Boolean(activity.media ?? activity.body);
    case 'snapshot':
      return activity.snapshot !== null;
    case 'link':
      return webUrlSchema.safeParse(activity.linkUrl).success;
    // Its questions are not part of the draft.
    case 'assessment':
      return true;
  }
}

/** Whether removing `activity` loses nothing that the teacher entered. */
export function isActivityBlank(activity: ActivityDraft): boolean {
  return (
    !activity.title.trim() && !activity.linkUrl && !hasActivityContent(activity)
  );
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
      linkUrl: webUrlSchema.safeParse(activity.linkUrl).data,
      snapshotId: activity.snapshot?.id,
      mediaId: activity.media?.id,
      durationSec: activity.durationSec,
    })),
  };
}
