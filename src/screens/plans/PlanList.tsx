import Archive from 'lucide-react-native/icons/archive';
import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, ScreenList } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePlans } from '../../hooks/queries/usePlans';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMembership } from '../../hooks/useSession';
import type { PlanScope, PlanSummary } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { NoPlansState } from './NoPlansState';
import { PlanMenu } from './PlanMenu';
import { PlanRow } from './PlanRow';

const EMPTY_STATE_ICONS = {
  shared: Share2,
  library: Library,
  archived: Archive,
  search: SearchX,
};

interface PlanListProps {
  scope: PlanScope;
  search: string;
}

function PlanListEmptyState({ scope, search }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const key = search === '' ? scope : 'search';
  if (key === 'mine') {
    return <NoPlansState />;
  }
  return (
    <EmptyState
      icon={EMPTY_STATE_ICONS[key]}
      title={t(`plans.empty.${key}.title`)}
      message={t(`plans.empty.${key}.message`)}
    />
  );
}

export function PlanList({ scope, search }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { schoolId } = useMembership();
  const plansQuery = usePlans(scope, search);

  function formatByline(plan: PlanSummary): string {
    return plan.permission === 'owner'
      ? joinDetails(
          dates.formatRelativeDay(plan.updatedAt),
          plan.isInLibrary && t('plans.inLibrary'),
        )
      : joinDetails(
          plan.ownerName,
          plan.schoolId !== schoolId && plan.schoolName,
        );
  }

  return (
    <QueryBoundary query={plansQuery} renderFallback={renderInScrollView}>
      {plans => (
        <ScreenList
          items={plans}
          pagination={plansQuery}
          getKey={plan => plan.id}
          renderRow={plan => (
            <PlanRow plan={plan} action={<PlanMenu plan={plan} />}>
              <Text variant="caption" color="secondaryText" numberOfLines={1}>
                {formatByline(plan)}
              </Text>
            </PlanRow>
          )}
          emptyState={<PlanListEmptyState scope={scope} search={search} />}
        />
      )}
    </QueryBoundary>
  );
}
