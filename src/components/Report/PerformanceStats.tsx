import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PerformanceSummary } from '../../services/api/schema';
import { formatScorePercent } from '../../utils/scores';
import { StatCard } from './StatCard';
import { StatGrid } from './StatGrid';

function formatPercentagePoints(amount: number): string {
  return amount.toFixed(1);
}

interface PerformanceStatsProps {
  summary: PerformanceSummary;
  /** The two cards that follow the average and the completion. */
  children: ReactNode;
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
        value={formatScorePercent(summary.performance.averagePercent)}
        change={summary.averageChange}
        formatChange={formatPercentagePoints}
      />
      <StatCard
        label={t('reports.completionRate')}
        value={formatScorePercent(summary.performance.completionPercent)}
        change={summary.completionChange}
        formatChange={formatPercentagePoints}
      />
      {children}
    </StatGrid>
  );
}
