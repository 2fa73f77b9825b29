import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Card } from '../../components/Card';
import { Panes } from '../../components/Panes';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, StackScreen } from '../../components/Screen';
import {
  ListSkeleton,
  Skeleton,
  SkeletonBlock,
} from '../../components/Skeleton';
import { usePlan } from '../../hooks/queries/usePlans';
import type { MainScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';
import { DETAILS_PANE_FRACTION, PlanEditor } from './PlanEditor';

function PlanEditorSkeleton(): ReactElement {
  const details = (
    <Skeleton>
      <Card>
        <SkeletonBlock height={sizes.field} />
        <SkeletonBlock height={sizes.field} />
        <SkeletonBlock height={3 * sizes.field} />
      </Card>
    </Skeleton>
  );
  return (
    <Panes
      startFraction={DETAILS_PANE_FRACTION}
      start={details}
      end={<ListSkeleton />}
    />
  );
}

function ExistingPlanEditor({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlan(planId);
  return (
    <QueryBoundary
      query={planQuery}
      skeleton={<PlanEditorSkeleton />}
      renderFallback={fallback => (
        <StackScreen title={t('planEditor.screenTitle')}>
          {renderInScrollView(fallback)}
        </StackScreen>
      )}
    >
      {plan => <PlanEditor key={planId} planId={planId} plan={plan} />}
    </QueryBoundary>
  );
}

export function PlanEditorScreen({
  route,
}: MainScreenProps<'PlanEditor'>): ReactElement {
  const [newPlanId] = useState(() => generateUuid());
  return route.params ? (
    <ExistingPlanEditor planId={route.params.planId} />
  ) : (
    <PlanEditor planId={newPlanId} plan={null} />
  );
}
