import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { ActivityTile } from '../../components/ActivityTile';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { UploadActions } from '../../components/MediaField/UploadActions';
import { PhaseBadge } from '../../components/PhaseBadge';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { ActivityRowDetails } from './ActivityRowDetails';
import { type ActivityDraft, isActivityBlank } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

interface ActivityRowProps {
  editor: PlanEditorState;
  activity: ActivityDraft;
  moveActions: MenuAction[];
  onOpen: () => void;
}

export function ActivityRow({
  editor,
  activity,
  moveActions,
  onOpen,
}: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const removeDialog = useDisclosure();
  const { id, type, phase } = activity;
  const title = activity.title || t('planEditor.untitledActivity');
  const upload = editor.uploads[id];
  const isPublished = editor.saved?.activities.some(
    saved => saved.id === id && saved.isPublished,
  );

  function cancelUpload(): void {
    if (isActivityBlank(activity)) {
      editor.removeActivity(id);
    } else {
      editor.cancelUpload(id);
    }
  }

  const action = upload ? (
    <UploadActions
      upload={upload}
      onUpload={file => editor.startUpload(id, file)}
      onCancelUpload={cancelUpload}
    />
  ) : (
    <ActionMenu
      title={title}
      actions={[
        { label: t('common.edit'), icon: Pencil, onPress: onOpen },
        ...moveActions,
        {
          label: t('common.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: removeDialog.open,
        },
      ]}
    />
  );

  return (
    <>
      <ListRow
        leading={<ActivityTile type={type} />}
        title={title}
        trailing={isWide && <PhaseBadge phase={phase} />}
        action={action}
        onPress={onOpen}
      >
        <ActivityRowDetails
          editor={editor}
          activity={activity}
          hasPhaseBadge={!isWide}
        />
      </ListRow>
      <ConfirmDialog
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
        isDestructive
        title={t('planEditor.removeTitle', { title })}
        message={t(
          isPublished
            ? 'planEditor.removeMessage'
            : 'planEditor.removeUnpublishedMessage',
        )}
        confirmLabel={t('common.remove')}
        onConfirm={() => editor.removeActivity(id)}
      />
    </>
  );
}
