import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PerformanceSummary } from '../../services/api/schema';
import { formatDecimalPercent } from './reportFormats';
import { StatCard } from './StatCard';
import { StatGrid } from './StatGrid';

interface PerformanceStatsProps {
  summary: PerformanceSummary;
  /** The two cards that follow the average and the completion. */
  children: [ReactNode, ReactNode];
}

export function PerformanceStats({
  summary,
  children,
}: PerformanceStatsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatGrid>
      <StatCard
        label={t('reports.averageScore')}
        value={formatDecimalPercent(summary.performance.averagePercent)}
        change={summary.averageChange}
      />
      <StatCard
        label={t('reports.completionRate')}
        value={formatDecimalPercent(summary.performance.completionPercent)}
        change={summary.completionChange}
      />
      {children[0]}
      {children[1]}
    </StatGrid>
  );
}
