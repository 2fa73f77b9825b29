import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useSignOutOtherDevices } from '../../hooks/queries/useAccount';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../store/toastStore';

export function SignOutOtherDevicesRow(): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const signOut = useSignOutOtherDevices();

  function finishSignOut(): void {
    showToast(t('settings.otherDevices.done'));
    dialog.close();
  }

  return (
    <>
      <ListRow
        leading={<Tile icon={TabletSmartphone} />}
        title={t('settings.otherDevices.label')}
        hasChevron={false}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('settings.otherDevices.title')}
        message={t('settings.otherDevices.message')}
        confirmLabel={t('settings.signOut')}
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={() =>
          signOut.mutate(undefined, { onSuccess: finishSignOut })
        }
      />
    </>
  );
}
