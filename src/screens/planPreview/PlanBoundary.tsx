import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { usePlan } from '../../hooks/queries/usePlans';
import type { PlanDetail } from '../../services/api/schema';

interface PlanBoundaryProps {
  planId: string;
  children: (plan: PlanDetail) => ReactNode;
}

/** Loads a plan for a screen, and fills that screen until the plan is available. */
export function PlanBoundary({
  planId,
  children,
}: PlanBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlan(planId);
  return (
    <QueryBoundary
      query={planQuery}
      renderFallback={createScreenFallback(t('plans.preview.open'))}
    >
      {children}
    </QueryBoundary>
  );
}
