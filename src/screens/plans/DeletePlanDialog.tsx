import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeletePlan } from '../../hooks/queries/usePlans';
import type { PlanSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { getPlanTitle } from '../../utils/describePlan';

interface DeletePlanDialogProps {
  plan: PlanSummary;
  onClose: () => void;
}

export function DeletePlanDialog({
  plan,
  onClose,
}: DeletePlanDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePlan();

  function deletePlan(): void {
    deletion.mutate(plan.id, {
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
      title={t('plans.deleteTitle', {
        title: getPlanTitle(plan),
      })}
      message={t('plans.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletePlan}
      onClose={onClose}
    />
  );
}
