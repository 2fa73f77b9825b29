import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDeletePlan } from '../../hooks/queries/usePlans';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { PlanSummary } from '../../services/api/schema';
import { AssignPlanSheet } from '../assign/AssignPlanSheet';

export function PlanMenu({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeletePlan();
  const deleteDialog = useDisclosure();
  const assignSheet = useDisclosure();
  const title = plan.title || t('plans.untitled');

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          plan.status === 'published' && {
            label: t('assign.open'),
            icon: Send,
            onPress: assignSheet.open,
          },
          {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      {assignSheet.isOpen && (
        <AssignPlanSheet plan={plan} onClose={assignSheet.close} />
      )}
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
        isDestructive
        title={t('plans.deleteTitle', { title })}
        message={t('plans.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate(plan.id, { onSuccess: deleteDialog.close })
        }
      />
    </>
  );
}
