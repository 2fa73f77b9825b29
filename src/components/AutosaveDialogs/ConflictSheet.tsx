import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  type Autosave,
  type VersionedRecord,
} from '../../services/sync/Autosave';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

interface ConflictSheetProps<Draft, Saved extends VersionedRecord> {
  autosave: Autosave<Draft, Saved>;
}

/** Asks which version to keep after another device has saved a newer one. */
export function ConflictSheet<Draft, Saved extends VersionedRecord>({
  autosave,
}: ConflictSheetProps<Draft, Saved>): ReactElement {
  const { t } = useTranslation();
  const { status, error } = useStore(autosave.store);
  const [dismissedConflict, setDismissedConflict] = useState<unknown>();
  const resolution = useMutation({
    mutationFn: (versionToKeep: 'local' | 'remote') =>
      autosave.resolveConflict(versionToKeep),
  });

  return (
    <Sheet
      isDeferred
      isOpen={status === 'conflict' && error !== dismissedConflict}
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
