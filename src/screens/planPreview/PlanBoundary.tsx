import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { usePlan } from '../../hooks/queries/usePlans';
import type { PlanDetail } from '../../services/api/schema';

interface PlanBoundaryProps {
  planId: string;
  skeleton: ReactNode;
  children: (plan: PlanDetail) => ReactNode;
}

/** Loads a plan for a screen, and fills that screen until the plan is available. */
export function PlanBoundary({
  planId,
  skeleton,
  children,
}: PlanBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlan(planId);
  return (
    <QueryBoundary
      query={planQuery}
      skeleton={skeleton}
      renderFallback={createScreenFallback(t('plans.preview.open'))}
    >
      {children}
    </QueryBoundary>
  );
}
