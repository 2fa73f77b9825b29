import { randomUUID } from 'node:crypto';

import type { MemberSave, MemberSummary } from '../../src/services/api/schema';
import { createApi } from './api';
import type { School } from './fixtures';

export function generateEmail() {
  return `${randomUUID()}@school.example`;
}

export async function addMember(
  { manager, schoolId }: School,
  member: MemberSave,
) {
  const response = await createApi(manager).post<MemberSummary>(
    `/schools/${schoolId}/members`,
    member,
  );
  return response.data;
}
