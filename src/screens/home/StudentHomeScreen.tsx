import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/NotificationBell';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInScrollView,
  ScreenList,
  TabScreen,
} from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDueActivities } from '../../hooks/queries/useAssignments';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMembership } from '../../hooks/useSession';
import { getFirstName } from '../../utils/format';
import { DueActivityRow } from './DueActivityRow';

export function StudentHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMembership();
  const dates = useDateFormatter();
  const dueQuery = useDueActivities();

  return (
    <TabScreen
      overline={dates.formatLongDate()}
      title={t('home.greeting', { name: getFirstName(displayName) })}
      actions={<NotificationBell />}
    >
      <QueryBoundary query={dueQuery} renderFallback={renderInScrollView}>
        {dueActivities => (
          <ScreenList
            items={dueActivities}
            pagination={dueQuery}
            getKey={({ assignment, activity }) =>
              `${assignment.id}:${activity.id}`
            }
            renderRow={dueActivity => (
              <DueActivityRow dueActivity={dueActivity} />
            )}
            header={
              dueActivities.length > 0 ? (
                <Section title={t('home.dueSoon')} />
              ) : undefined
            }
            emptyState={
              <EmptyState
                icon={Check}
                title={t('home.caughtUp')}
                message={t('home.caughtUpMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
