import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { WhiteboardConnection } from '../../services/whiteboard/WhiteboardConnection';
import { spacing } from '../../theme';

interface ConnectionBadgeProps {
  connection: WhiteboardConnection;
  reconnectingMessage: string;
}

/** Floats over the top of its parent while `connection` is being established. */
export function ConnectionBadge({
  connection,
  reconnectingMessage,
}: ConnectionBadgeProps): ReactElement {
  const { t } = useTranslation();
  const status = useStore(connection.store, state => state.status);

  useEffect(() => {
    if (status === 'reconnecting') {
      AccessibilityInfo.announceForAccessibility(reconnectingMessage);
    }
  }, [status, reconnectingMessage]);

  return (
    <View style={styles.overlay}>
      {status === 'connecting' && <Badge label={t('whiteboard.connecting')} />}
      {status === 'reconnecting' && (
        <Badge tone="amber" icon={WifiOff} label={reconnectingMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
