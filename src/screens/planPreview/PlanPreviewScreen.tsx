import type { ReactElement } from 'react';

import type { MainScreenProps } from '../../navigation/types';
import { PlanBoundary } from './PlanBoundary';
import { PlanPreview } from './PlanPreview';

export function PlanPreviewScreen({
  route,
}: MainScreenProps<'PlanPreview'>): ReactElement {
  return (
    <PlanBoundary planId={route.params.planId}>
      {plan => <PlanPreview plan={plan} />}
    </PlanBoundary>
  );
}
