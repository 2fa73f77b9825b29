import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panes } from '../../components/Panes';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useReceivesNotifications } from '../../hooks/useReceivesNotifications';
import { useMembership } from '../../hooks/useSession';
import { NotificationTogglesSection } from '../notifications/NotificationTogglesSection';
import { AccountSection } from './AccountSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { SchoolSection } from './SchoolSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const receivesNotifications = useReceivesNotifications();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScreenScrollView isRefreshable={false}>
        <Panes
          start={
            <>
              <ProfileCard />
              {role === 'schoolManager' && <SchoolSection />}
              <AccountSection />
            </>
          }
          end={
            <>
              <PreferencesSection />
              {receivesNotifications && <NotificationTogglesSection />}
            </>
          }
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
