import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PerformanceSummary } from '../../services/api/schema';
import { EmptyState } from '../EmptyState';

interface PerformanceCardsProps {
  summary: PerformanceSummary;
  children: ReactNode;
}

/** Renders `children` or, if `summary` has no data, one empty state instead of one per card. */
export function PerformanceCards({
  summary,
  children,
}: PerformanceCardsProps): ReactNode {
  const { t } = useTranslation();
  const { averagePercent, completionPercent } = summary.performance;
  return averagePercent === null && completionPercent === null ? (
    <EmptyState
      isCompact
      icon={ChartLine}
      title={t('reports.empty')}
      message={t('reports.emptyMessage')}
    />
  ) : (
    children
  );
}
