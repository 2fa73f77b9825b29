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

/** Saves the plan, which creates the assessment of a new `activity`, and opens the builder. */
export function OpenBuilderButton({
  editor,
  activity,
  onOpen,
}: OpenBuilderButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useMutation({ mutationFn: editor.savePlan });

  function openBuilder(): void {
    editor.addActivity(activity);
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
