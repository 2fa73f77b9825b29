import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { planKeys } from '../../hooks/queries/usePlans';
import { useDisclosure } from '../../hooks/useDisclosure';
import { isRefusedStatus } from '../../services/sync/Autosave';
import {
  type StoredPlanDraft,
  usePlanAutosave,
} from '../planEditor/usePlanAutosave';

/** Keeps trying to save the stored draft for as long as it is mounted. */
export function UnsavedPlanRow({
  planId,
  draft,
  saved,
}: StoredPlanDraft): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const discardDialog = useDisclosure();
  const { autosave, status } = usePlanAutosave(planId, saved);
  const isRefused = isRefusedStatus(status);
  const title = draft.title.trim() || t('plans.untitled');

  // A successful save unmounts this row, and autosave does not refetch the lists.
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({ queryKey: planKeys.lists() }),
    [queryClient],
  );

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
        onPress={() => navigation.navigate('PlanEditor', { planId })}
      />
      <ConfirmDialog
        isOpen={discardDialog.isOpen}
        onClose={discardDialog.close}
        isDestructive
        title={t('common.autosave.discard')}
        message={t('plans.unsaved.discardMessage', { title })}
        confirmLabel={t('common.sync.discard')}
        onConfirm={() => autosave.discardChanges()}
      />
    </>
  );
}
