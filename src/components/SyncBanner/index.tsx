import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useSyncEntries } from '../../hooks/useSyncQueue';
import { translateErrorCode } from '../../i18n/errorMessages';
import { showErrorToast } from '../../store/toastStore';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

/** Says that the device is offline, or that the server refused queued work. */
export function SyncBanner({
  offlineMessage,
}: {
  offlineMessage?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { syncQueue } = useSession().services;
  const isOnline = useIsOnline();
  const errorCode = useSyncEntries(
    entries => entries.find(entry => entry.errorCode)?.errorCode,
  );
  const sheet = useDisclosure();

  function closeSheetAfter(action: Promise<void>): void {
    action.catch(showErrorToast).finally(sheet.close);
  }

  if (!isOnline) {
    return (
      <Banner
        tone="amber"
        icon={WifiOff}
        message={offlineMessage ?? t('common.sync.offline')}
      />
    );
  }
  if (!errorCode) {
    return null;
  }
  return (
    <>
      <Banner
        message={t('common.sync.refused')}
        action={{ label: t('common.sync.review'), onPress: sheet.open }}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('common.sync.refusedTitle')}
        footer={
          <Columns>
            <Button
              variant="secondary"
              label={t('common.sync.discard')}
              onPress={() => closeSheetAfter(syncQueue.discardRefusedEntries())}
            />
            <Button
              label={t('common.sync.resend')}
              onPress={() => closeSheetAfter(syncQueue.retryRefusedEntries())}
            />
          </Columns>
        }
      >
        <Text>{translateErrorCode(errorCode)}</Text>
        <Text color="secondaryText">{t('common.sync.refusedMessage')}</Text>
      </Sheet>
    </>
  );
}
