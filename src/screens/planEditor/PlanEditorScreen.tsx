import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { FormSkeleton } from '../../components/FormSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { usePlan } from '../../hooks/queries/usePlans';
import type { MainScreenProps } from '../../navigation/types';
import { PlanPreview } from '../planPreview/PlanPreview';
import { isPlanEditable } from '../plans/isPlanEditable';
import { EditorPanes } from './EditorPanes';
import { PlanEditor } from './PlanEditor';
import { useStoredPlanDrafts } from './usePlanAutosave';

export function PlanEditorScreen({
  route,
}: MainScreenProps<'PlanEditor'>): ReactElement {
  const { t } = useTranslation();
  const [planId] = useState(() => route.params?.planId ?? generateUuid());
  const storedDraft = useStoredPlanDrafts().get(planId);
  // Null for a plan that the server does not have yet, and undefined if only the server has it.
  const [localPlan] = useState(route.params ? storedDraft?.saved : null);
  const planQuery = usePlan(planId, { isNew: localPlan === null });

  return (
    <QueryBoundary
      query={{ ...planQuery, data: planQuery.data ?? localPlan }}
      skeleton={
        <EditorPanes details={<FormSkeleton />} activities={<ListSkeleton />} />
      }
      renderFallback={createScreenFallback(t('planEditor.screenTitle'))}
    >
      {plan =>
        plan && !isPlanEditable(plan) ? (
          <PlanPreview plan={plan} />
        ) : (
          <PlanEditor planId={planId} plan={plan} />
        )
      }
    </QueryBoundary>
  );
}
