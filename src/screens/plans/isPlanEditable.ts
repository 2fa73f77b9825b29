import type { PlanSummary } from '../../services/api/schema';

export function isPlanEditable({ permission, status }: PlanSummary): boolean {
  return permission === 'owner' && status !== 'archived';
}
