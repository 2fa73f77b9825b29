import { z } from 'zod';

import type { IdChanges } from '../../services/api/schema';
import { translateIssue } from '../../utils/validation';

export const MAX_LABEL_LENGTH = 60;

export const labelSchema = z
  .string()
  .trim()
  .max(MAX_LABEL_LENGTH, translateIssue('roster.form.tooLong'));

export function calculateIdChanges(
  before: { id: string }[],
  after: { id: string }[],
): IdChanges {
  const idsBefore = new Set(before.map(item => item.id));
  const idsAfter = new Set(after.map(item => item.id));
  return {
    added: [...idsAfter].filter(id => !idsBefore.has(id)),
    removed: [...idsBefore].filter(id => !idsAfter.has(id)),
  };
}
