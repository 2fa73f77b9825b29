import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeletePlan } from '../../hooks/queries/usePlans';
import { showToast } from '../../store/toastStore';

interface DeletePlanDialogProps {
  planId: string;
  title: string;
  onClose: () => void;
}

export function DeletePlanDialog({
  planId,
  title,
  onClose,
}: DeletePlanDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePlan();

  function deletePlan(): void {
    deletion.mutate(planId, {
      onSuccess: ({ isArchived }) => {
        showToast(t(isArchived ? 'plans.archived' : 'plans.deleted'));
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('plans.deleteTitle', { title })}
      message={t('plans.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletePlan}
      onClose={onClose}
    />
  );
}
