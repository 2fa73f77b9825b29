import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  type Autosave,
  isRefusedStatus,
  type VersionedRecord,
} from '../../services/sync/Autosave';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface AutosaveDialogsProps<Draft, Saved extends VersionedRecord> {
  autosave: Autosave<Draft, Saved>;
  hasUploads: boolean;
  /** Postpones the conflict prompt, since iOS cannot show it beside another sheet. */
  hasOpenSheet?: boolean;
}

/** Saves before the screen closes, and asks the user before any edit is lost or overwritten. */
export function AutosaveDialogs<Draft, Saved extends VersionedRecord>({
  autosave,
  hasUploads,
  hasOpenSheet = false,
}: AutosaveDialogsProps<Draft, Saved>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, error } = useStore(autosave.store);
  const isRefused = isRefusedStatus(status);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [dismissedConflict, setDismissedConflict] = useState<unknown>();
  const resolution = useMutation({
    mutationFn: (versionToKeep: 'local' | 'remote') =>
      autosave.resolveConflict(versionToKeep),
  });

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    const result = await autosave.flush();
    if (result.status === 'saved' && !hasUploads) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  }

  usePreventRemove(
    status !== 'saved' || hasUploads,
    ({ data }) => void saveAndLeave(data.action),
  );

  function confirmLeaving(action: NavigationAction): void {
    if (isRefused) {
      autosave.discardChanges();
    }
    navigation.dispatch(action);
  }

  if (blockedAction) {
    const messages = [
      hasUploads && t('common.autosave.leaveUploadMessage'),
      isRefused && t('common.autosave.leaveMessage'),
      status === 'retrying' && t('common.autosave.leaveOfflineMessage'),
    ];
    return (
      <ConfirmDialog
        isOpen
        isDestructive={hasUploads || isRefused}
        title={t('common.autosave.leaveTitle')}
        message={messages.filter(Boolean).join(' ')}
        cancelLabel={t('common.autosave.stay')}
        confirmLabel={t('common.autosave.leave')}
        onClose={() => setBlockedAction(undefined)}
        onConfirm={() => confirmLeaving(blockedAction)}
      />
    );
  }
  return (
    <Sheet
      isOpen={
        status === 'conflict' && error !== dismissedConflict && !hasOpenSheet
      }
      onClose={() => setDismissedConflict(error)}
      title={t('common.autosave.conflictTitle')}
      footer={
        <>
          <Button
            label={t('common.autosave.keepRemote')}
            isDisabled={resolution.isPending}
            onPress={() => resolution.mutate('remote')}
          />
          <Button
            variant="secondary"
            label={t('common.autosave.keepLocal')}
            isDisabled={resolution.isPending}
            onPress={() => resolution.mutate('local')}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('common.autosave.conflictMessage')}</Text>
      <ErrorBanner error={resolution.error} />
    </Sheet>
  );
}
