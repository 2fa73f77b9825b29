import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/ActionMenu';
import { useDuplicatePlan, useRestorePlan } from '../../hooks/queries/usePlans';
import type { PlanDetail, PlanSummary } from '../../services/api/schema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { getPlanTitle } from '../../utils/describePlan';
import { MAX_TITLE_LENGTH } from '../planEditor/planDraft';

/** Serves as an item of an `ActionMenu` and as the props of a `Button`. */
interface PlanAction extends MenuAction {
  isBusy: boolean;
}

export function useDuplicateAction(plan: PlanSummary): PlanAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duplication = useDuplicatePlan(plan.id);
  const copyTitle = t('plans.copyTitle', {
    title: getPlanTitle(plan),
  });
  const title =
    plan.permission === 'owner' && copyTitle.length <= MAX_TITLE_LENGTH
      ? copyTitle
      : plan.title;

  function openCopy(copy: PlanDetail): void {
    showToast(t('plans.duplicated'));
    navigation.navigate('PlanEditor', { planId: copy.id });
  }

  return {
    label: t('plans.duplicate'),
    icon: Copy,
    isBusy: duplication.isPending,
    onPress: () =>
      void duplication.mutateAsync({ title }).then(openCopy, showErrorToast),
  };
}

export function useRestoreAction(plan: PlanSummary): PlanAction {
  const { t } = useTranslation();
  const restoration = useRestorePlan(plan.id);
  return {
    label: t('plans.restore'),
    icon: ArchiveRestore,
    isBusy: restoration.isPending,
    onPress: () =>
      void restoration
        .mutateAsync()
        .then(() => showToast(t('plans.restored')), showErrorToast),
  };
}
