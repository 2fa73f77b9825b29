import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  type Autosave,
  isRefusedStatus,
  type VersionedRecord,
} from '../../services/sync/Autosave';
import { showToast } from '../../store/toastStore';
import { LeaveDialog } from '../LeaveDialog';
import { ConflictSheet } from './ConflictSheet';

interface AutosaveDialogsProps<Draft, Saved extends VersionedRecord> {
  autosave: Autosave<Draft, Saved>;
  hasUploads: boolean;
}

/** Saves before the screen closes, and asks the user before any edit is lost or overwritten. */
export function AutosaveDialogs<Draft, Saved extends VersionedRecord>({
  autosave,
  hasUploads,
}: AutosaveDialogsProps<Draft, Saved>): ReactElement {
  const { t } = useTranslation();
  const status = useStore(autosave.store, state => state.status);
  const isRefused = isRefusedStatus(status);
  const messages = [
    hasUploads && t('common.autosave.leaveUploadMessage'),
    isRefused && t('common.autosave.leaveMessage'),
  ];

  async function trySaving(): Promise<boolean> {
    const result = await autosave.flush();
    if (result.status === 'retrying') {
      showToast(t('common.autosave.savedOnDevice'));
    }
    return !isRefusedStatus(result.status) && !hasUploads;
  }

  return (
    <>
      <LeaveDialog
        isEnabled={status !== 'saved' || hasUploads}
        isDestructive={hasUploads || isRefused}
        message={messages.filter(Boolean).join(' ')}
        trySaving={trySaving}
        onLeave={isRefused ? () => autosave.discardChanges() : undefined}
      />
      <ConflictSheet autosave={autosave} />
    </>
  );
}
