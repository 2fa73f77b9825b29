import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { useDueActivities } from '../../hooks/queries/useAssignments';
import { DueActivityRow, getDueActivityKey } from './DueActivityRow';
import { NothingDueState } from './NothingDueState';

export function DueActivitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const dueQuery = useDueActivities();

  return (
    <StackScreen title={t('home.dueSoon')}>
      <QueryBoundary query={dueQuery} renderFallback={renderInNarrowScrollView}>
        {dueActivities => (
          <ScreenList
            isNarrow
            items={dueActivities}
            pagination={dueQuery}
            getKey={getDueActivityKey}
            renderRow={dueActivity => (
              <DueActivityRow dueActivity={dueActivity} />
            )}
            emptyState={<NothingDueState />}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
