import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInScrollView,
  ScreenList,
  TabScreen,
} from '../../components/Screen';
import { usePlans } from '../../hooks/queries/usePlans';
import { NewPlanButton } from './NewPlanButton';
import { NoPlansState } from './NoPlansState';
import { PlanMenu } from './PlanMenu';
import { PlanRow } from './PlanRow';

export function PlanListScreen(): ReactElement {
  const { t } = useTranslation();
  const plansQuery = usePlans();

  return (
    <TabScreen
      title={t('plans.mine')}
      actions={<NewPlanButton variant="primary" />}
    >
      <QueryBoundary query={plansQuery} renderFallback={renderInScrollView}>
        {plans => (
          <ScreenList
            items={plans}
            pagination={plansQuery}
            getKey={plan => plan.id}
            renderRow={plan => (
              <PlanRow plan={plan} action={<PlanMenu plan={plan} />} />
            )}
            emptyState={<NoPlansState />}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
