import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { SyncBanner } from '../SyncBanner';
import { BottomInsetContext } from './BottomInsetContext';

interface ScreenFrameProps {
  header: ReactNode;
  toolbar: ReactNode;
  offlineMessage?: string;
  bottomInset: number;
  children: ReactNode;
}

/** Keeps the header and the content inside the safe area. */
export function ScreenFrame({
  header,
  toolbar,
  offlineMessage,
  bottomInset,
  children,
}: ScreenFrameProps): ReactElement {
  const { gutter } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.top, { padding: gutter }]}>
        <View style={styles.header}>{header}</View>
        <SyncBanner offlineMessage={offlineMessage} />
        {toolbar}
      </View>
      <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  top: { gap: spacing.md, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
