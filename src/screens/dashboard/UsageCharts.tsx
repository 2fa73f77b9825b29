import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/Chart';
import { FilterChip } from '../../components/FilterChip';
import { CardPair } from '../../components/Report/CardPair';
import { ReportCard } from '../../components/Report/ReportCard';
import {
  buildTrendCategories,
  formatCount,
} from '../../components/Report/reportFormats';
import { StatCard } from '../../components/Report/StatCard';
import { StatGrid } from '../../components/Report/StatGrid';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { UsageSummary } from '../../services/api/schema';
import { type Tone, useTheme } from '../../theme';
import { USAGE_METRICS, type UsageMetric } from './usageMetrics';

const TONES_BY_METRIC: Record<UsageMetric, Tone> = {
  plansCreated: 'indigo',
  sessionsRun: 'teal',
  assessmentsGraded: 'coral',
  activeDays: 'green',
};

/** The four totals, and their charts: all four on a tablet, and one at a time on a phone. */
export function UsageCharts({
  summary,
}: {
  summary: UsageSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { isTablet } = useLayout();
  const dates = useDateFormatter();
  const [selectedMetric = 'activeDays', setSelectedMetric] =
    useState<UsageMetric>();
  const { dateRange, totals, changes, trend } = summary;
  const trendTitle = t(`reports.trend.${dateRange.interval}`);
  const getLabel = (metric: UsageMetric): string =>
    t(`dashboard.usage.${metric}`);

  const renderStat = (metric: UsageMetric): ReactElement => (
    <StatCard
      label={getLabel(metric)}
      value={formatCount(totals[metric])}
      change={changes?.[metric]}
    />
  );

  const renderChart = (metric: UsageMetric): ReactElement => (
    <BarChart
      title={trendTitle}
      categories={buildTrendCategories(dates, trend, dateRange.interval)}
      series={{
        name: getLabel(metric),
        color: tones[TONES_BY_METRIC[metric]].foreground,
        values:
          totals[metric] > 0 ? trend.map(point => point.counts[metric]) : [],
      }}
      formatValue={formatCount}
      formatTick={formatCount}
      emptyMessage={t('dashboard.usage.noActivity')}
    />
  );

  const renderChartCard = (metric: UsageMetric): ReactElement => (
    <ReportCard
      title={getLabel(metric)}
      trailing={
        <Text variant="caption" color="secondaryText">
          {trendTitle}
        </Text>
      }
    >
      {renderChart(metric)}
    </ReportCard>
  );

  return (
    <>
      <StatGrid>
        {renderStat('plansCreated')}
        {renderStat('sessionsRun')}
        {renderStat('assessmentsGraded')}
        {renderStat('activeDays')}
      </StatGrid>
      {isTablet ? (
        <>
          <CardPair
            start={renderChartCard('plansCreated')}
            end={renderChartCard('sessionsRun')}
          />
          <CardPair
            start={renderChartCard('assessmentsGraded')}
            end={renderChartCard('activeDays')}
          />
        </>
      ) : (
        <ReportCard
          title={trendTitle}
          trailing={
            <FilterChip
              title={trendTitle}
              options={USAGE_METRICS.map(value => ({
                value,
                label: getLabel(value),
              }))}
              value={selectedMetric}
              onChange={setSelectedMetric}
            />
          }
        >
          {renderChart(selectedMetric)}
        </ReportCard>
      )}
    </>
  );
}
