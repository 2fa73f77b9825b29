import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { SyncBanner } from '../SyncBanner';
import { BottomInsetContext } from './BottomInsetContext';

interface ScreenFrameProps {
  header: ReactNode;
  /** Shown after `header` or, on a phone with large text, below it. */
  actions?: ReactNode;
  toolbar: ReactNode;
  offlineMessage?: string;
  bottomInset: number;
  children: ReactNode;
}

/** Keeps the header and the content inside the safe area. */
export function ScreenFrame({
  header,
  actions,
  toolbar,
  offlineMessage,
  bottomInset,
  children,
}: ScreenFrameProps): ReactElement {
  const { gutter, isTablet, isShort, hasLargeText } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const hasActionRow = Boolean(actions) && hasLargeText && !isTablet;
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        style={[styles.top, { padding: gutter }, isShort && styles.shortTop]}
      >
        <View style={styles.header}>
          {header}
          {!hasActionRow && actions}
        </View>
        {hasActionRow && (
          <View style={[styles.header, styles.actionRow]}>{actions}</View>
        )}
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
  shortTop: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actionRow: { flexWrap: 'wrap' },
});
