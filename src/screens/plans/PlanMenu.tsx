import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { PlanSummary } from '../../services/api/schema';
import { AssignPlanSheet } from '../assign/AssignPlanSheet';
import { SharePlanSheet } from '../planSharing/SharePlanSheet';
import { DeletePlanDialog } from './DeletePlanDialog';
import { isPlanEditable } from './isPlanEditable';
import { useDuplicateAction, useRestoreAction } from './planActions';

export function PlanMenu({ plan }: { plan: PlanSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicateAction = useDuplicateAction(plan);
  const restoreAction = useRestoreAction(plan);
  const assignSheet = useDisclosure();
  const shareSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const isEditable = isPlanEditable(plan);
  const title = plan.title || t('plans.untitled');

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          isEditable &&
            plan.status === 'published' && {
              label: t('assign.open'),
              icon: Send,
              onPress: assignSheet.open,
            },
          {
            label: t('plans.preview.open'),
            icon: Eye,
            onPress: () =>
              navigation.navigate('PlanPreview', { planId: plan.id }),
          },
          isEditable && {
            label: t('plans.sharing.share'),
            icon: Share2,
            onPress: shareSheet.open,
          },
          plan.permission !== 'view' && duplicateAction,
          plan.status === 'archived' && restoreAction,
          isEditable && {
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
      {shareSheet.isOpen && (
        <SharePlanSheet plan={plan} onClose={shareSheet.close} />
      )}
      {deleteDialog.isOpen && (
        <DeletePlanDialog
          planId={plan.id}
          title={title}
          onClose={deleteDialog.close}
        />
      )}
    </>
  );
}
