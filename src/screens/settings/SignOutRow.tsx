import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSession } from '../../hooks/useSession';
import { useSyncEntries } from '../../hooks/useSyncQueue';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { services } = useSession();
  const hasPendingEntries = useSyncEntries(entries => entries.length > 0);
  const dialog = useDisclosure();

  return (
    <>
      <ListRow
        leading={<Tile icon={LogOut} tone="red" />}
        title={t('settings.signOut')}
        titleTone="red"
        hasChevron={false}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        isDestructive
        title={t('settings.signOutTitle')}
        message={t(
          hasPendingEntries
            ? 'settings.signOutPendingMessage'
            : 'settings.signOutMessage',
        )}
        confirmLabel={t('settings.signOut')}
        onConfirm={() => services.signOut()}
      />
    </>
  );
}
