import Archive from 'lucide-react-native/icons/archive';
import Library from 'lucide-react-native/icons/library';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, ScreenList } from '../../components/Screen';
import { usePlans } from '../../hooks/queries/usePlans';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import type { PlanScope, PlanSummary } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { NoPlansState } from './NoPlansState';
import { PlanMenu } from './PlanMenu';
import { type PlanMenuSelection, PlanMenuSheet } from './PlanMenuSheet';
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
  const { isTablet } = useLayout();
  const { schoolId } = useMembership();
  const plansQuery = usePlans(scope, search);
  const [selection, setSelection] = useState<PlanMenuSelection>();

  function formatByline(plan: PlanSummary): string {
    const parts =
      plan.permission === 'owner'
        ? [
            plan.isInLibrary && t('plans.inLibrary'),
            dates.formatRelativeDay(plan.updatedAt),
          ]
        : [plan.ownerName, plan.schoolId !== schoolId && plan.schoolName];
    return isTablet ? joinDetails(...parts) : joinDetails(parts.find(Boolean));
  }

  return (
    <>
      <QueryBoundary query={plansQuery} renderFallback={renderInScrollView}>
        {plans => (
          <ScreenList
            items={plans}
            pagination={plansQuery}
            getKey={plan => plan.id}
            renderRow={plan => (
              <PlanRow
                plan={plan}
                byline={formatByline(plan)}
                action={<PlanMenu plan={plan} onSelect={setSelection} />}
              />
            )}
            emptyState={<PlanListEmptyState scope={scope} search={search} />}
          />
        )}
      </QueryBoundary>
      {selection && (
        <PlanMenuSheet {...selection} onClose={() => setSelection(undefined)} />
      )}
    </>
  );
}
