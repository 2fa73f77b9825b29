import type { Period } from '../../components/Report/periods';
import type { DashboardQuery } from '../../services/api/schema';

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
