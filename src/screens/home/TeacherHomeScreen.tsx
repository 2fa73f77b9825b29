import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPlanButton } from '../../components/NewPlanButton';
import { NotificationBell } from '../../components/NotificationBell';
import { Panes } from '../../components/Panes';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import { getFirstName, joinDetails } from '../../utils/format';
import { GradingQueueSection } from '../gradebook/GradingQueueSection';
import { RecentPlansSection } from '../plans/RecentPlansSection';
import { NextClassReadiness } from '../readiness/NextClassReadiness';
import { LiveSessionsSection } from '../whiteboard/LiveSessionsSection';
import { TodayClassesSection } from './TodayClassesSection';

export function TeacherHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, school } = useMembership();
  const { isTablet } = useLayout();
  const dates = useDateFormatter();

  return (
    <TabScreen
      overline={joinDetails(school?.name, isTablet && dates.formatLongDate())}
      title={t('home.greeting', { name: getFirstName(displayName) })}
      actions={
        <>
          {isTablet && <NewPlanButton variant="primary" />}
          <NotificationBell />
        </>
      }
    >
      <ScreenScrollView>
        <Panes
          startFraction={0.6}
          start={
            <>
              <LiveSessionsSection />
              <TodayClassesSection />
              {isTablet && <RecentPlansSection />}
            </>
          }
          end={
            <>
              <GradingQueueSection />
              <NextClassReadiness />
              {!isTablet && <RecentPlansSection />}
            </>
          }
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
