import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '../../components/FilterBar';
import { StackScreen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/types';
import { DashboardFilterChips } from './DashboardFilterChips';
import { PerformanceExportButton } from './exportButtons';
import { PerformanceReport } from './PerformanceReport';
import { useScopeName } from './useScopeName';

export function SchoolReportScreen({
  route,
}: MainScreenProps<'SchoolReport'>): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(route.params.filters);
  const schoolName = useScopeName(filters.schoolId);

  return (
    <StackScreen
      title={schoolName}
      subtitle={t('dashboard.tabs.performance')}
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
