import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PerformanceSummary } from '../../services/api/schema';
import { useTheme } from '../../theme';
import { formatPercent } from '../../utils/format';
import { formatScorePercent } from '../../utils/scores';
import { ChartLegend, LineChart } from '../Chart';
import { Text } from '../Text';
import { ReportCard } from './ReportCard';
import { buildTrendCategories } from './reportFormats';

export function TrendCard({
  summary,
}: {
  summary: PerformanceSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dates = useDateFormatter();
  const { dateRange, trend } = summary;
  const title = t(`reports.trend.${dateRange.interval}`);
  const series = [
    {
      name: t('reports.score'),
      color: colors.text,
      values: trend.map(point => point.performance.averagePercent),
    },
    {
      name: t('reports.completion'),
      color: colors.chartAccent,
      dashArray: [4, 6],
      values: trend.map(point => point.performance.completionPercent),
    },
  ];

  return (
    <ReportCard title={title} trailing={<ChartLegend series={series} />}>
      <LineChart
        title={title}
        categories={buildTrendCategories(dates, trend, dateRange.interval)}
        series={series}
        formatValue={formatScorePercent}
        formatTick={formatPercent}
        emptyMessage={t('reports.empty')}
      />
      {summary.performance.completionPercent !== null && (
        <Text variant="caption" color="secondaryText">
          {t('reports.trend.completionNote')}
        </Text>
      )}
    </ReportCard>
  );
}
