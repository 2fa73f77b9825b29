import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Users from 'lucide-react-native/icons/users';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { spacing } from '../../../theme';
import { useWhiteboardLayout } from '../useWhiteboardLayout';
import type { SessionSheetName } from './SessionSheets';

interface SessionActionsProps {
  writer: WhiteboardWriter;
  onOpenSheet: (name: SessionSheetName) => void;
}

export function SessionActions({
  writer,
  onOpenSheet,
}: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { hasButtonLabels, isPhoneLandscape } = useWhiteboardLayout();
  const presence = useStore(writer.store, state => state.presence);
  const isLocked = useStore(
    writer.store,
    state => state.whiteboard.isScrollLocked,
  );
  const Action = hasButtonLabels ? Chip : IconButton;
  const countKey = isPhoneLandscape ? 'shortCount' : 'count';

  return (
    <View style={styles.actions}>
      <View style={[styles.presence, isPhoneLandscape && styles.presenceRow]}>
        <Chip
          icon={isPhoneLandscape ? undefined : Users}
          label={
            presence
              ? t(`whiteboard.presence.${countKey}`, { ...presence })
              : t('whiteboard.presence.title')
          }
          onPress={() => onOpenSheet('presence')}
        />
      </View>
      <Action
        role="switch"
        icon={isLocked ? Lock : LockOpen}
        label={t(
          isLocked ? 'whiteboard.scrollLocked' : 'whiteboard.lockScroll',
        )}
        isSelected={isLocked}
        onPress={() =>
          writer.submitEdit({ type: 'lock:scroll', isLocked: !isLocked })
        }
      />
      <Action
        icon={Vote}
        label={t('whiteboard.poll.title')}
        onPress={() => onOpenSheet('poll')}
      />
      <Action
        icon={BookmarkPlus}
        label={t('whiteboard.save.action')}
        onPress={() => onOpenSheet('save')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  presence: { marginRight: 'auto' },
  presenceRow: { width: '100%', alignItems: 'center' },
});
