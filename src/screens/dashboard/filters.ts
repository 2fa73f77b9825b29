import type { DashboardQuery } from '../../services/api/schema';
import type { Period } from '../reports/periods';

export interface DashboardFilters {
  schoolId?: string;
  grade?: string;
  subject?: string;
  period: Period;
}

export function buildDashboardQuery({
  period,
  ...filters
}: DashboardFilters): DashboardQuery {
  return { ...filters, ...period };
}
