import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import type { PlanSummary } from '../../services/api/schema';
import { getPlanTitle } from '../../utils/describePlan';
import { isPlanEditable } from './isPlanEditable';
import { useDuplicateAction, useRestoreAction } from './planActions';
import type { PlanMenuSelection } from './PlanMenuSheet';

interface PlanMenuProps {
  plan: PlanSummary;
  onSelect: (selection: PlanMenuSelection) => void;
}

export function PlanMenu({ plan, onSelect }: PlanMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplicateAction = useDuplicateAction(plan);
  const restoreAction = useRestoreAction(plan);
  const isEditable = isPlanEditable(plan);
  const title = getPlanTitle(plan);

  return (
    <ActionMenu
      title={title}
      actions={[
        isEditable &&
          plan.status === 'published' && {
            label: t('assign.open'),
            icon: Send,
            onPress: () => onSelect({ sheetName: 'assign', plan }),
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
          onPress: () => onSelect({ sheetName: 'share', plan }),
        },
        plan.permission !== 'view' && duplicateAction,
        plan.status === 'archived' && restoreAction,
        isEditable && {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onSelect({ sheetName: 'delete', plan }),
        },
      ]}
    />
  );
}
