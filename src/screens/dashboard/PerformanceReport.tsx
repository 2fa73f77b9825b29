import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPair } from '../../components/Report/CardPair';
import { ExpandableList } from '../../components/Report/ExpandableList';
import { LabelledMeter } from '../../components/Report/Meter';
import { PerformanceCards } from '../../components/Report/PerformanceCards';
import { PerformanceStats } from '../../components/Report/PerformanceStats';
import { ReportBoundary } from '../../components/Report/ReportBoundary';
import { ReportCard } from '../../components/Report/ReportCard';
import { formatCount } from '../../components/Report/reportFormats';
import { StatCard } from '../../components/Report/StatCard';
import { SORT_BY_NAME } from '../../components/Report/table/sorting';
import type { TableSort } from '../../components/Report/table/types';
import { TrendCard } from '../../components/Report/TrendCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import {
  useAtRiskCounts,
  usePerformanceDashboard,
} from '../../hooks/queries/useReports';
import type {
  AtRiskCounts,
  SubjectPerformance,
} from '../../services/api/schema';
import { getSubjectTone, sizes, spacing } from '../../theme';
import { ComparisonTable } from './ComparisonTable';
import { buildDashboardQuery, type DashboardFilters } from './filters';

export function PerformanceReport({
  filters,
}: {
  filters: DashboardFilters;
}): ReactElement {
  const { t } = useTranslation();
  const [sort, setSort] = useState<TableSort>(SORT_BY_NAME);
  const dashboardQuery = usePerformanceDashboard(buildDashboardQuery(filters));
  const atRiskQuery = useAtRiskCounts(buildDashboardQuery(filters));

  return (
    <ReportBoundary query={dashboardQuery}>
      {({ summary, subjects, comparison }) => (
        <ComparisonTable
          comparison={comparison}
          atRisk={atRiskQuery.data}
          filters={filters}
          sort={sort}
          onChangeSort={setSort}
        >
          <PerformanceStats summary={summary}>
            <AtRiskStat query={atRiskQuery} />
            <StatCard
              label={t('reports.students')}
              value={formatCount(comparison.studentCount)}
            />
          </PerformanceStats>
          <PerformanceCards summary={summary}>
            <CardPair
              startFraction={0.625}
              start={<TrendCard summary={summary} />}
              end={<SubjectCard subjects={subjects} />}
            />
          </PerformanceCards>
        </ComparisonTable>
      )}
    </ReportBoundary>
  );
}

/** The count is the slowest figure, so it loads and fails apart from the rest of the screen. */
function AtRiskStat({
  query,
}: {
  query: UseQueryResult<AtRiskCounts>;
}): ReactElement {
  const { t } = useTranslation();

  function renderValue(): ReactNode {
    if (query.data || query.isPaused) {
      return formatCount(query.data?.count ?? null);
    }
    return query.isFetching ? (
      <Skeleton>
        <SkeletonBlock width={sizes.field} height={spacing.xl} />
      </Skeleton>
    ) : (
      <TextLink
        color="text"
        label={t('dashboard.retryCount')}
        onPress={query.refetch}
      />
    );
  }

  return (
    <StatCard
      isLowerBetter
      label={t('reports.studentsAtRisk')}
      value={renderValue()}
      change={query.data?.change}
    />
  );
}

function SubjectCard({
  subjects,
}: {
  subjects: SubjectPerformance[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ReportCard title={t('dashboard.averageBySubject')}>
      <ExpandableList collapsedCount={5} emptyMessage={t('reports.noResults')}>
        {subjects.map(({ subject, performance }) => (
          <LabelledMeter
            key={subject}
            label={subject || t('dashboard.noSubject')}
            percent={performance.averagePercent}
            tone={getSubjectTone(subject)}
          />
        ))}
      </ExpandableList>
    </ReportCard>
  );
}
