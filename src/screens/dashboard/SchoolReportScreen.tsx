import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../components/FilterBar';
import { StackScreen } from '../../components/Screen';
import { usePerformanceDashboard } from '../../hooks/queries/useReports';
import type { MainScreenProps } from '../../navigation/types';
import { DashboardFilterChips } from './DashboardFilterChips';
import { PerformanceExportButton } from './exportButtons';
import { buildDashboardQuery } from './filters';
import { PerformanceReport } from './PerformanceReport';
import { useScopeName } from './useScopeName';
import { useUpdateLabel } from './useUpdateLabel';

export function SchoolReportScreen({
  route,
}: MainScreenProps<'SchoolReport'>): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(route.params.filters);
  const schoolName = useScopeName(filters.schoolId);
  const dashboardQuery = usePerformanceDashboard(buildDashboardQuery(filters));
  const updateLabel = useUpdateLabel(dashboardQuery);

  return (
    <StackScreen
      title={schoolName}
      subtitle={updateLabel ?? t('dashboard.tabs.performance')}
      actions={<PerformanceExportButton filters={filters} />}
      toolbar={
        <FilterBar>
          <DashboardFilterChips filters={filters} onChange={setFilters} />
        </FilterBar>
      }
    >
      <PerformanceReport filters={filters} />
    </StackScreen>
  );
}
