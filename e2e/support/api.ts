/** Arranges a test's data through the real API. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import axios from 'axios';

import type {
  ActivityContent,
  AssignmentList,
  Media,
  PlanDetail,
} from '../../src/services/api/schema';
import { getE2eAddresses } from './addresses';
import type { Member, School } from './fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

export const VIDEO_PATH = 'dev/server/demo/media/pythagoras.mp4';

export function createApi({ token }: Member) {
  return axios.create({
    baseURL: getE2eAddresses().serverUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function uploadMedia(teacher: Member, path: string) {
  const file = new File([readFileSync(path)], basename(path));
  return (
    await createApi(teacher).postForm<Media>(
      '/media',
      axios.toFormData({ file }, new FormData()),
    )
  ).data;
}

export async function saveDraftPlan(
  teacher: Member,
  title: string,
  activities: Omit<ActivityContent, 'id'>[],
) {
  const path = `/plans/${randomUUID()}`;
  const response = await createApi(teacher).put<PlanDetail>(path, {
    version: 0,
    saveId: randomUUID(),
    title,
    subject: 'Maths',
    grade: '8',
    objectives: '',
    activities: activities.map(activity => ({ id: randomUUID(), ...activity })),
  });
  return response.data;
}

export async function publishDraftPlan(
  teacher: Member,
  { id, version }: PlanDetail,
) {
  return (
    await createApi(teacher).post<PlanDetail>(`/plans/${id}/publish`, {
      version,
    })
  ).data;
}

export async function publishPlan(
  teacher: Member,
  title: string,
  activities: Omit<ActivityContent, 'id'>[],
) {
  return publishDraftPlan(
    teacher,
    await saveDraftPlan(teacher, title, activities),
  );
}

export async function assignPlan(
  { teacher, classId }: School,
  plan: PlanDetail,
) {
  const response = await createApi(teacher).post<AssignmentList>(
    '/assignments',
    {
      planId: plan.id,
      classIds: [classId],
      startDate: new Date(Date.now() - DAY_MS)
        .toISOString()
        .slice(0, 'YYYY-MM-DD'.length),
      dueAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    },
  );
  return response.data.items[0]!;
}
