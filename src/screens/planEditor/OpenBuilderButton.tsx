import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { ActivityDraft } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

interface OpenBuilderButtonProps {
  editor: PlanEditorState;
  activity: ActivityDraft;
  onOpen: () => void;
}

export function OpenBuilderButton({
  editor,
  activity,
  onOpen,
}: OpenBuilderButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useMutation({ mutationFn: saveActivity });

  // Saving the plan creates a new assessment. An existing one opens even if the save fails.
  function saveActivity(): Promise<unknown> {
    if (editor.isActivitySaved(activity.id)) {
      return editor.autosave.flush();
    }
    editor.addActivity(activity);
    return editor.savePlan();
  }

  function openBuilder(): void {
    save.mutate(undefined, {
      onSuccess: () => {
        onOpen();
        navigation.navigate('AssessmentBuilder', { assessmentId: activity.id });
      },
    });
  }

  return (
    <>
      <ErrorBanner error={save.error} />
      <Button
        variant="accent"
        icon={ListChecks}
        label={t('assessmentBuilder.open')}
        isBusy={save.isPending}
        onPress={openBuilder}
      />
    </>
  );
}
