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
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { BoardWriter } from '../../../services/whiteboard/BoardWriter';
import { spacing } from '../../../theme';
import { NewPollSheet } from '../polls/NewPollSheet';
import { useBoardLayout } from '../useBoardLayout';
import { PresenceNames } from './PresenceNames';
import { SaveToPlanSheet } from './SaveToPlanSheet';

export function SessionActions({
  writer,
}: {
  writer: BoardWriter;
}): ReactElement {
  const { t } = useTranslation();
  const { hasButtonLabels, isSideways } = useBoardLayout();
  const presence = useStore(writer.store, state => state.presence);
  const isLocked = useStore(writer.store, state => state.board.isScrollLocked);
  const presenceSheet = useDisclosure();
  const pollSheet = useDisclosure();
  const saveSheet = useDisclosure();
  const Action = hasButtonLabels ? Chip : IconButton;

  return (
    <View style={styles.actions}>
      <View style={[styles.presence, isSideways && styles.presenceRow]}>
        <Chip
          icon={isSideways ? undefined : Users}
          label={
            presence
              ? t('whiteboard.presence.count', { ...presence })
              : t('whiteboard.presence.title')
          }
          onPress={presenceSheet.open}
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
        onPress={pollSheet.open}
      />
      <Action
        icon={BookmarkPlus}
        label={t('whiteboard.save.action')}
        onPress={saveSheet.open}
      />
      {saveSheet.isOpen && (
        <SaveToPlanSheet writer={writer} onClose={saveSheet.close} />
      )}
      <Sheet
        isOpen={presenceSheet.isOpen}
        onClose={presenceSheet.close}
        title={t('whiteboard.presence.title')}
        subtitle={
          presence
            ? t('whiteboard.presence.connectedCount', { ...presence })
            : undefined
        }
      >
        <PresenceNames sessionId={writer.session.id} />
      </Sheet>
      <NewPollSheet
        isOpen={pollSheet.isOpen}
        onClose={pollSheet.close}
        writer={writer}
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
