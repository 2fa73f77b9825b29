import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { MediaField } from '../../components/MediaField';
import { PHASE_ICONS } from '../../components/PhaseBadge';
import { RichTextField } from '../../components/RichTextField';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { ActivityPhase } from '../../services/api/schema';
import { type ActivityDraft, MAX_TITLE_LENGTH } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

const PHASES: ActivityPhase[] = ['home', 'class'];

interface ActivityContentFieldProps {
  editor: PlanEditorState;
  activity: ActivityDraft;
}

function ActivityContentField({
  editor,
  activity,
}: ActivityContentFieldProps): ReactElement {
  const { t } = useTranslation();
  switch (activity.type) {
    case 'video':
    case 'image':
      return (
        <MediaField
          kind={activity.type}
          label={t(`common.activityTypes.${activity.type}`)}
          media={activity.media}
          upload={editor.uploads[activity.id]}
          onUpload={file => editor.startUpload(activity.id, file)}
          onCancelUpload={() => editor.cancelUpload(activity.id)}
        />
      );
    case 'link':
      return (
        <TextField
          label={t('planEditor.linkUrl')}
          value={activity.linkUrl ?? ''}
          onChangeText={linkUrl =>
            editor.updateActivity(activity.id, { linkUrl })
          }
        />
      );
    case 'assessment':
    case 'preread':
      return (
        <RichTextField
          label={t('planEditor.body')}
          placeholder={t('planEditor.bodyPlaceholder')}
          minHeight={180}
          initialHtml={activity.body ?? ''}
          onChangeHtml={body => editor.updateActivity(activity.id, { body })}
        />
      );
  }
}

interface ActivitySheetProps extends ActivityContentFieldProps {
  onClose: () => void;
}

/** Edits the draft directly, so closing the sheet in any way loses nothing. */
export function ActivitySheet({
  editor,
  activity,
  onClose,
}: ActivitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`common.activityTypes.${activity.type}`)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TextField
        label={t('planEditor.activityTitle')}
        maxLength={MAX_TITLE_LENGTH}
        value={activity.title}
        onChangeText={title => editor.updateActivity(activity.id, { title })}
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
        onChange={phase => editor.updateActivity(activity.id, { phase })}
      />
      <ActivityContentField editor={editor} activity={activity} />
    </Sheet>
  );
}
