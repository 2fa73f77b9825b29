import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import type { PlanDetail } from '../../services/api/schema';
import {
  describeSubjectAndGrade,
  getPlanTitle,
} from '../../utils/describePlan';
import { PlanOutline } from '../assignment/PlanOutline';
import { useDuplicateAction, useRestoreAction } from '../plans/planActions';
import { PlanAccessNotice } from './PlanAccessNotice';

/** A plan as students see it: the owner's preview, and the page of a shared or archived plan. */
export function PlanPreview({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicateAction = useDuplicateAction(plan);
  const restoreAction = useRestoreAction(plan);
  const mainAction =
    plan.status === 'archived'
      ? restoreAction
      : plan.permission === 'copy' && duplicateAction;

  return (
    <StackScreen
      title={getPlanTitle(plan)}
      subtitle={describeSubjectAndGrade(plan)}
      mainAction={mainAction && <Button variant="accent" {...mainAction} />}
    >
      <ScreenScrollView>
        <PlanOutline
          summary={<PlanAccessNotice plan={plan} />}
          objectives={plan.objectives}
          activities={plan.activities.map(activity => ({
            ...activity,
            title: activity.title || t('planEditor.untitledActivity'),
          }))}
          onOpenActivity={activityId =>
            navigation.navigate('ActivityPreview', {
              planId: plan.id,
              activityId,
            })
          }
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
