import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDraftDialog } from '../../components/AutosaveDialogs/DiscardDraftDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  type AutosaveStatus,
  isRefusedStatus,
} from '../../services/sync/Autosave';

interface UnsavedDraftRowProps {
  title: string;
  status: AutosaveStatus;
  onOpen: () => void;
  onDiscard: () => void;
}

export function UnsavedDraftRow({
  title,
  status,
  onOpen,
  onDiscard,
}: UnsavedDraftRowProps): ReactElement {
  const { t } = useTranslation();
  const discardDialog = useDisclosure();
  const isRefused = isRefusedStatus(status);

  return (
    <>
      <ListRow
        leading={<Tile icon={CloudOff} tone={isRefused ? 'red' : 'amber'} />}
        title={title}
        subtitle={t(
          isRefused ? 'plans.unsaved.refused' : 'plans.unsaved.pending',
        )}
        action={
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('common.autosave.discard')}
            onPress={discardDialog.open}
          />
        }
        onPress={onOpen}
      />
      <DiscardDraftDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        onDiscard={onDiscard}
      />
    </>
  );
}
