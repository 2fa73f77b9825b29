import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '../../components/Report/ExportButton';
import {
  usePerformanceDashboard,
  useUsageSummary,
} from '../../hooks/queries/useReports';
import { buildDashboardQuery, type DashboardFilters } from './filters';
import type { UsageSort } from './usageMetrics';
import { useScopeName } from './useScopeName';

export function PerformanceExportButton({
  filters,
}: {
  filters: DashboardFilters;
}): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName(filters.schoolId);
  const query = buildDashboardQuery(filters);
  const { data } = usePerformanceDashboard(query);
  return (
    data && (
      <ExportButton
        route="/analytics/performance.csv"
        options={{ query }}
        scopeName={scopeName}
        tableName={t('dashboard.tabs.performance')}
        dateRange={data.summary.dateRange}
      />
    )
  );
}

interface UsageExportButtonProps {
  filters: DashboardFilters;
  sort: UsageSort;
}

export function UsageExportButton({
  filters,
  sort,
}: UsageExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const scopeName = useScopeName(filters.schoolId);
  const query = buildDashboardQuery(filters);
  const { data } = useUsageSummary(query);
  return (
    data && (
      <ExportButton
        route="/analytics/teachers.csv"
        options={{ query: { ...query, ...sort } }}
        scopeName={scopeName}
        tableName={t('dashboard.tabs.usage')}
        dateRange={data.dateRange}
      />
    )
  );
}
