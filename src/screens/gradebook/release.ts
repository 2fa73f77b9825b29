import i18next from 'i18next';

import type { Gradebook, GradebookColumn } from '../../services/api/schema';
import { getCellKey, listCells } from './selection';

export function hasUnreleasedResults(column: GradebookColumn): boolean {
  return column.releasableCount + column.heldCount > 0;
}

export function countReleasable(columns: GradebookColumn[]): number {
  return columns.reduce((count, column) => count + column.releasableCount, 0);
}

export function getReleaseLabel(columns: GradebookColumn[]): string {
  const count = countReleasable(columns);
  return count > 0
    ? i18next.t('gradebook.release.all', { count })
    : i18next.t('gradebook.release.title');
}

/** Counts the results that releasing `assessmentIds` would send without their unsaved changes. */
export function countUnsavedResults(
  gradebook: Gradebook,
  assessmentIds: string[],
  unsavedCellKeys: string[],
): number {
  return listCells(gradebook, cell => cell.state === 'graded').filter(
    cell =>
      assessmentIds.includes(cell.assessmentId) &&
      unsavedCellKeys.includes(getCellKey(cell)),
  ).length;
}
