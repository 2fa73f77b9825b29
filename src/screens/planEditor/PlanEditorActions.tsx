import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveButton } from '../../components/AdaptiveButton';
import { Button, type ButtonProps } from '../../components/Button';
import { useLayout } from '../../hooks/useLayout';
import type { PlanDetail } from '../../services/api/schema';
import { showErrorToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import type { PlanEditorState } from './usePlanEditor';
import type { PublishStep } from './usePublishStep';

interface PlanEditorActionsProps {
  editor: PlanEditorState;
  publishStep: PublishStep;
  onShare: () => void;
  onAssign: () => void;
}

export function PlanEditorActions({
  editor,
  publishStep,
  onShare,
  onAssign,
}: PlanEditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isWide } = useLayout();
  const isPublished = editor.saved?.status === 'published';

  function runAfterSave(action: (plan: PlanDetail) => void): void {
    editor.savePlan().then(action, showErrorToast);
  }

  function openPreview(plan: PlanDetail): void {
    navigation.navigate('PlanPreview', { planId: plan.id });
  }

  const isDisabled = editor.saved === null && editor.status === 'saved';
  const secondaryActions = [
    {
      icon: Eye,
      label: t('plans.preview.open'),
      isDisabled,
      onPress: () => runAfterSave(openPreview),
    },
    {
      icon: Share2,
      label: t('plans.sharing.share'),
      isDisabled,
      onPress: () => runAfterSave(onShare),
    },
  ];
  const mainAction: ButtonProps =
    isPublished && editor.unpublishedActivities.length === 0
      ? {
          icon: Send,
          label: t('assign.open'),
          onPress: () => runAfterSave(onAssign),
        }
      : {
          label: t(
            isPublished ? 'planEditor.publishChanges' : 'planEditor.publish',
          ),
          isBusy: publishStep.isValidating,
          onPress: publishStep.open,
        };

  return (
    <View style={styles.row}>
      {secondaryActions.map(action => (
        <AdaptiveButton
          key={action.label}
          isLabelVisible={isWide}
          {...action}
        />
      ))}
      <Button
        variant="accent"
        style={!isTablet && styles.mainAction}
        {...mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mainAction: { flex: 1 },
});
