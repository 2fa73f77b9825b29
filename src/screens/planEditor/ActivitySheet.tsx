import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { PHASE_ICONS } from '../../components/PhaseBadge';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { LocalFile } from '../../platform/types';
import type { ActivityPhase } from '../../services/api/schema';
import { ActivityContentField } from './ActivityContentField';
import { OpenBuilderButton } from './OpenBuilderButton';
import {
  type ActivityDraft,
  isActivityBlank,
  MAX_TITLE_LENGTH,
} from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

const PHASES: ActivityPhase[] = ['home', 'class'];

interface ActivitySheetProps {
  editor: PlanEditorState;
  /** A new activity joins the draft with its first change. */
  activity: ActivityDraft;
  onClose: () => void;
}

/** Edits the draft directly, so closing the sheet in any way loses nothing. */
export function ActivitySheet({
  editor,
  activity,
  onClose,
}: ActivitySheetProps): ReactElement {
  const { t } = useTranslation();
  const upload = editor.uploads[activity.id];
  const isAssessment = activity.type === 'assessment';

  function changeActivity(changes: Partial<ActivityDraft>): void {
    editor.addActivity(activity);
    editor.updateActivity(activity.id, changes);
  }

  function startUpload(file: LocalFile): void {
    editor.addActivity(activity);
    void editor.startUpload(activity.id, file);
  }

  function closeSheet(): void {
    const isInDraft = editor.draft.activities.includes(activity);
    if (isInDraft && !upload && isActivityBlank(activity)) {
      editor.removeActivity(activity.id);
    }
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={t(`common.activityTypes.${activity.type}`)}
      footer={
        <>
          {isAssessment && (
            <OpenBuilderButton
              editor={editor}
              activity={activity}
              onOpen={onClose}
            />
          )}
          <Button
            variant={isAssessment ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={closeSheet}
          />
        </>
      }
    >
      <TextField
        label={t('planEditor.activityTitle')}
        maxLength={MAX_TITLE_LENGTH}
        value={activity.title}
        onChangeText={title => changeActivity({ title })}
      />
      <ChoiceField
        label={t('planEditor.phase')}
        hint={t(`planEditor.phaseHints.${activity.phase}`)}
        options={PHASES.map(value => ({
          value,
          icon: PHASE_ICONS[value],
          label: t(`common.phases.${value}`),
        }))}
        value={activity.phase}
        onChange={phase => changeActivity({ phase })}
      />
      <ActivityContentField
        activity={activity}
        onChange={changeActivity}
        mediaProps={{
          media: activity.media,
          upload,
          onUpload: startUpload,
          onCancelUpload: () => editor.cancelUpload(activity.id),
        }}
      />
    </Sheet>
  );
}
