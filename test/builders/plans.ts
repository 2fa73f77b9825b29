import type {
  ActivityDetail,
  Colleague,
  Media,
  PlanDetail,
  PlanShareDetail,
} from '../../src/services/api/schema';
import { RIVERSIDE_SCHOOL } from './accounts';

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    id: 'media-1',
    url: 'https://school.example/media/1.mp4',
    thumbnailUrl: null,
    durationSec: null,
    kind: 'video',
    fileName: 'lesson.mp4',
    sizeBytes: 1024 * 1024,
    ...overrides,
  };
}

export function buildActivity(
  overrides: Partial<ActivityDetail> = {},
): ActivityDetail {
  return {
    id: 'activity-1',
    planId: 'plan-1',
    order: 0,
    phase: 'home',
    type: 'preread',
    title: 'Halves and quarters',
    body: '<p>Two quarters make a half.</p>',
    linkUrl: null,
    snapshot: null,
    assessmentId: null,
    media: null,
    mediaUrl: overrides.media?.url ?? null,
    durationSec: null,
    isPublished: true,
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<PlanDetail> = {}): PlanDetail {
  return {
    id: 'plan-1',
    schoolId: 'school-1',
    schoolName: 'Riverside School',
    ownerId: 'teacher-membership',
    ownerName: 'Meera Iyer',
    permission: 'owner',
    isInLibrary: false,
    title: 'Fractions',
    subject: 'Maths',
    grade: '8',
    objectives: '',
    status: 'draft',
    version: 1,
    lastSaveId: null,
    updatedAt: '2027-01-11T09:00:00Z',
    homeActivityCount: 0,
    classActivityCount: 0,
    activities: [],
    ...overrides,
  };
}

export function buildColleague(overrides: Partial<Colleague> = {}): Colleague {
  return {
    id: 'colleague-1',
    displayName: 'Vikram Sethi',
    school: RIVERSIDE_SCHOOL,
    ...overrides,
  };
}

export function buildPlanShare(
  overrides: Partial<PlanShareDetail> = {},
): PlanShareDetail {
  return {
    id: 'share-1',
    planId: 'plan-1',
    fromId: 'teacher-membership',
    toId: 'colleague-1',
    permission: 'view',
    createdAt: '2027-01-11T09:00:00Z',
    recipient: buildColleague(),
    ...overrides,
  };
}
