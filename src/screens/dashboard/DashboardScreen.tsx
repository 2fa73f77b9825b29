import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_DATE_RANGE } from '../../components/Report/dateRanges';
import { SORT_BY_NAME } from '../../components/Report/table/sorting';
import { TabScreen } from '../../components/Screen';
import {
  usePerformanceDashboard,
  useUsageSummary,
} from '../../hooks/queries/useReports';
import { useMembership } from '../../hooks/useSession';
import { DashboardFilterChips } from './DashboardFilterChips';
import { DashboardToolbar } from './DashboardToolbar';
import { PerformanceExportButton, UsageExportButton } from './exportButtons';
import { buildDashboardQuery, type DashboardFilters } from './filters';
import { PerformanceReport } from './PerformanceReport';
import type { UsageSort } from './usageMetrics';
import { UsageReport } from './UsageReport';
import { useUpdateLabel } from './useUpdateLabel';

const TABS = ['performance', 'usage'] as const;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { school, schools, organisation } = useMembership();
  const [tab, setTab] = useState<(typeof TABS)[number]>('performance');
  const [filters, setFilters] = useState<DashboardFilters>({
    dateRange: DEFAULT_DATE_RANGE,
  });
  const [usageSort, setUsageSort] = useState<UsageSort>(SORT_BY_NAME);
  const query = buildDashboardQuery(filters);
  const queriesByTab = {
    performance: usePerformanceDashboard(query, {
      enabled: tab === 'performance',
    }),
    usage: useUsageSummary(query, { enabled: tab === 'usage' }),
  };
  const updateLabel = useUpdateLabel(queriesByTab[tab]);

  return (
    <TabScreen
      overline={(school ?? organisation).name}
      statusText={updateLabel}
      title={t('common.tabs.Dashboard')}
      actions={
        tab === 'performance' ? (
          <PerformanceExportButton filters={filters} />
        ) : (
          <UsageExportButton filters={filters} sort={usageSort} />
        )
      }
      toolbar={
        <DashboardToolbar
          tabs={TABS.map(value => ({
            value,
            label: t(`dashboard.tabs.${value}`),
          }))}
          selectedTab={tab}
          onSelectTab={setTab}
        >
          <DashboardFilterChips
            schools={schools}
            filters={filters}
            onChange={setFilters}
          />
        </DashboardToolbar>
      }
    >
      {tab === 'performance' ? (
        <PerformanceReport filters={filters} />
      ) : (
        <UsageReport
          filters={filters}
          sort={usageSort}
          onChangeSort={setUsageSort}
        />
      )}
    </TabScreen>
  );
}
