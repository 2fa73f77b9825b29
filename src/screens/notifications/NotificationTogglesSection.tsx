import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipTabs } from '../../components/ChipTabs';
import { ListCard } from '../../components/ListCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { Tile } from '../../components/Tile';
import {
  useNotificationToggles,
  useUpdateNotificationToggle,
} from '../../hooks/queries/useNotifications';
import type {
  NotificationChannel,
  NotificationToggle,
} from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { APPEARANCE_BY_KIND } from './notificationKinds';

function ToggleRow({ toggle }: { toggle: NotificationToggle }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateNotificationToggle();
  return (
    <SwitchRow
      leading={<Tile {...APPEARANCE_BY_KIND[toggle.kind]} />}
      title={t(`notifications.kinds.${toggle.kind}`)}
      isOn={(update.isPending ? update.variables : toggle).isEnabled}
      onChange={isEnabled =>
        update.mutate({ ...toggle, isEnabled }, { onError: showErrorToast })
      }
    />
  );
}

function ChannelToggles({
  toggles,
}: {
  toggles: NotificationToggle[];
}): ReactElement {
  const { t } = useTranslation();
  const [channel, setChannel] = useState<NotificationChannel>('inbox');
  const channels = [...new Set(toggles.map(toggle => toggle.channel))];
  return (
    <>
      {channels.length > 1 && (
        <ChipTabs
          options={channels.map(value => ({
            value,
            label: t(`notifications.channels.${value}`),
          }))}
          value={channel}
          onChange={setChannel}
        />
      )}
      <ListCard key={channel}>
        {toggles
          .filter(toggle => toggle.channel === channel)
          .map(toggle => (
            <ToggleRow key={toggle.kind} toggle={toggle} />
          ))}
      </ListCard>
    </>
  );
}

export function NotificationTogglesSection(): ReactElement {
  const { t } = useTranslation();
  const togglesQuery = useNotificationToggles();
  return (
    <Section title={t('notifications.title')}>
      <QueryBoundary
        isCompact
        query={togglesQuery}
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {toggles => <ChannelToggles toggles={toggles} />}
      </QueryBoundary>
    </Section>
  );
}
