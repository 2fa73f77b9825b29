import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useReceivesNotifications } from '../../hooks/useReceivesNotifications';
import { NotificationTogglesSection } from '../notifications/NotificationTogglesSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const receivesNotifications = useReceivesNotifications();
  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScreenScrollView isNarrow isRefreshable={false}>
        <ProfileCard />
        <PreferencesSection />
        {receivesNotifications && <NotificationTogglesSection />}
        <Section title={t('settings.account')}>
          <ListCard>
            <SignOutRow />
          </ListCard>
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}
