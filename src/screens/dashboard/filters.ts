import type { DateRangeSelection } from '../../components/Report/dateRanges';
import type { DashboardQuery } from '../../services/api/schema';

export interface DashboardFilters {
  schoolId?: string;
  grade?: string;
  subject?: string;
  dateRange: DateRangeSelection;
}

export function buildDashboardQuery({
  dateRange,
  ...filters
}: DashboardFilters): DashboardQuery {
  return { ...filters, ...dateRange };
}
