import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { ActivityTile } from '../../components/ActivityTile';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { UploadActions } from '../../components/MediaField/UploadActions';
import { UploadProgress } from '../../components/MediaField/UploadProgress';
import { PhaseBadge } from '../../components/PhaseBadge';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { formatDuration, joinDetails } from '../../utils/format';
import {
  type ActivityDraft,
  hasActivityContent,
  isActivityBlank,
} from './planDraft';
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
  const { id, type, phase, durationSec } = activity;
  const title = activity.title || t('planEditor.untitledActivity');
  const upload = editor.uploads[id];
  const details = joinDetails(
    t(`common.activityTypes.${type}`),
    activity.media?.kind === 'pdf' && t('planEditor.pdf'),
    durationSec !== null && formatDuration(durationSec),
  );
  const isUnpublished = editor.unpublishedActivities.includes(activity);
  const isComplete =
    activity.title.trim() !== '' && hasActivityContent(activity);
  const warning = joinDetails(
    !upload && !isComplete && t('planEditor.incomplete'),
    isUnpublished && t('planEditor.unpublished'),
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
        <View style={styles.details}>
          {!isWide && <PhaseBadge phase={phase} />}
          {!upload && (
            <Text variant="caption" color="secondaryText">
              {details}
            </Text>
          )}
        </View>
        {upload && <UploadProgress upload={upload} />}
        {warning !== '' && (
          <Text variant="smallLabel" tone="amber">
            {warning}
          </Text>
        )}
      </ListRow>
      <ConfirmDialog
        isOpen={removeDialog.isOpen}
        onClose={removeDialog.close}
        isDestructive
        title={t('planEditor.removeTitle', { title })}
        message={t('planEditor.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => editor.removeActivity(id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
