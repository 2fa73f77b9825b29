import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps, SheetPanelProps {
  /** Called when the sheet has left the screen. Android does not call it. */
  onDismiss?: () => void;
}

/**
 * A bottom sheet on a phone and a centred dialog on a tablet. `children` are mounted only while it
 * is open. iOS cannot show sibling modals, so a sheet that opens over another must be its child.
 */
export function Sheet({
  isOpen,
  onDismiss,
  ...panelProps
}: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={panelProps.title}
      visible={isOpen}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
