import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDisclosure } from '../../hooks/useDisclosure';
import { getErrorMessage } from '../../i18n/errorMessages';
import { hasErrorCode, isRetryableError } from '../../services/api/ApiError';
import type { Autosave, VersionedRecord } from '../../services/sync/Autosave';
import { DiscardDraftDialog } from '../AutosaveDialogs/DiscardDraftDialog';
import { Banner } from '../Banner';

interface RefusedSaveBannerProps<Draft, Saved extends VersionedRecord> {
  autosave: Autosave<Draft, Saved>;
  describeError?: (error: unknown) => string;
}

/** Says why the server refused the last save, and offers to resolve or discard the draft. */
export function RefusedSaveBanner<Draft, Saved extends VersionedRecord>({
  autosave,
  describeError = getErrorMessage,
}: RefusedSaveBannerProps<Draft, Saved>): ReactElement | null {
  const { t } = useTranslation();
  const error = useStore(autosave.store, state => state.error);
  const discardDialog = useDisclosure();
  if (!error || isRetryableError(error)) {
    return null;
  }
  // Saving again repeats the conflict, which reopens a dismissed `ConflictSheet`.
  const action = hasErrorCode(error, 'stale_version')
    ? {
        label: t('plans.unsaved.chooseVersion'),
        onPress: () => void autosave.flush(),
      }
    : { label: t('common.autosave.discard'), onPress: discardDialog.open };
  return (
    <>
      <Banner message={describeError(error)} action={action} />
      <DiscardDraftDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        onDiscard={() => autosave.discardChanges()}
      />
    </>
  );
}
