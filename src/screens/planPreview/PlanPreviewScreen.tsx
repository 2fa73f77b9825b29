import type { ReactElement } from 'react';

import { Panes } from '../../components/Panes';
import { ListSkeleton } from '../../components/Skeleton';
import type { MainScreenProps } from '../../navigation/types';
import { PlanBoundary } from './PlanBoundary';
import { PlanPreview } from './PlanPreview';

export function PlanPreviewScreen({
  route,
}: MainScreenProps<'PlanPreview'>): ReactElement {
  return (
    <PlanBoundary
      planId={route.params.planId}
      skeleton={
        <Panes start={<ListSkeleton rowCount={2} />} end={<ListSkeleton />} />
      }
    >
      {plan => <PlanPreview plan={plan} />}
    </PlanBoundary>
  );
}
