import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NewPlanButton } from '../../components/NewPlanButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tile } from '../../components/Tile';
import { useAssignablePlans } from '../../hooks/queries/useAssigning';
import { useClassOverview } from '../../hooks/queries/useClasses';
import { useSearchText } from '../../hooks/useSearchText';
import type { MainScreenProps } from '../../navigation/types';
import type { AssignablePlan } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { describeSubjectAndGrade } from '../../utils/describePlan';
import { AssignPlanSheet } from './AssignPlanSheet';

export function ChoosePlanScreen({
  route,
  navigation,
}: MainScreenProps<'ChoosePlan'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const overview = useClassOverview(classId);
  const { search, fieldProps } = useSearchText();
  const plansQuery = useAssignablePlans(classId, search);
  const [selectedPlan, setSelectedPlan] = useState<AssignablePlan>();

  return (
    <StackScreen
      title={t('assign.choosePlan')}
      subtitle={overview?.schoolClass.name}
      mainAction={<NewPlanButton variant="secondary" />}
      toolbar={<SearchField label={t('plans.search')} {...fieldProps} />}
    >
      <QueryBoundary query={plansQuery} renderFallback={renderInScrollView}>
        {plans => (
          <ScreenList
            items={plans}
            pagination={plansQuery}
            getKey={plan => plan.id}
            renderRow={plan => (
              <ListRow
                leading={
                  <Tile
                    icon={NotebookPen}
                    tone={getSubjectTone(plan.subject)}
                  />
                }
                title={plan.title}
                subtitle={describeSubjectAndGrade(plan)}
                onPress={() => setSelectedPlan(plan)}
              />
            )}
            emptyState={
              <EmptyState
                icon={NotebookPen}
                title={t(
                  search === '' ? 'assign.noPlans' : 'plans.empty.search.title',
                )}
                message={t('assign.noPlansMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
      {selectedPlan && (
        <AssignPlanSheet
          plan={selectedPlan}
          initialClassIds={[classId]}
          onAssigned={() => navigation.goBack()}
          onClose={() => setSelectedPlan(undefined)}
        />
      )}
    </StackScreen>
  );
}
