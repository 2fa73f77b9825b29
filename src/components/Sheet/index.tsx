import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MODAL_ORIENTATIONS } from '../../platform/modalOrientations';
import { ToastOutlet } from '../ToastHost/ToastOutlet';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useIsSheetVisible } from './useIsSheetVisible';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps, SheetPanelProps {
  /** Waits for other sheets to close. For a prompt that opens without a press. */
  isDeferred?: boolean;
  /** Called when the sheet has left the screen. Android does not call it. */
  onDismiss?: () => void;
}

/**
 * A bottom sheet on a phone and a centred dialog on a tablet. `children` are mounted only while it
 * is open. iOS cannot show sibling modals, so a sheet that opens over another must be its child.
 */
export function Sheet({
  isOpen,
  isDeferred = false,
  onDismiss,
  ...panelProps
}: SheetProps): ReactElement {
  const isVisible = useIsSheetVisible(isOpen, isDeferred);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={panelProps.title}
      visible={isVisible}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel {...panelProps} />
        <ToastOutlet edge="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
