import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '../../components/NotificationBell';
import { Panes } from '../../components/Panes';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useDueActivities } from '../../hooks/queries/useAssignments';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useMembership } from '../../hooks/useSession';
import { getFirstName } from '../../utils/format';
import { RecentResultsSection } from '../results/RecentResultsSection';
import { LiveSessionsSection } from '../whiteboard/LiveSessionsSection';
import { CurrentAssignmentsSection } from './CurrentAssignmentsSection';
import { DueSoonSection } from './DueSoonSection';

export function StudentHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useMembership();
  const dates = useDateFormatter();
  const { isLoadingError, isPending, isPaused } = useDueActivities();
  // The other sections would each repeat the failure. Retry remounts them, which refetches them.
  const hasFailed = isLoadingError || (isPending && isPaused);

  return (
    <TabScreen
      overline={dates.formatLongDate()}
      title={t('home.greeting', { name: getFirstName(displayName) })}
      actions={<NotificationBell />}
    >
      <ScreenScrollView>
        <Panes
          startFraction={0.6}
          start={
            <>
              <LiveSessionsSection />
              <DueSoonSection />
            </>
          }
          end={
            !hasFailed && (
              <>
                <RecentResultsSection />
                <CurrentAssignmentsSection />
              </>
            )
          }
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
