import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { SyncBanner } from '../SyncBanner';
import { BottomInsetContext } from './BottomInsetContext';

/** Leaves room for two icon buttons in a window of 360 dp. */
const MIN_LARGE_TEXT_HEADER_WIDTH = 210;

interface ScreenFrameProps {
  header: ReactNode;
  /** Shown after `header` or, if large text leaves no room, below it. */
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
  const { gutter, isShort, hasLargeText } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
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
        <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
          <View
            style={[
              styles.row,
              hasLargeText ? styles.largeTextHeader : styles.header,
            ]}
          >
            {header}
          </View>
          {actions}
        </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap' },
  header: { flex: 1 },
  largeTextHeader: { flexGrow: 1, flexBasis: MIN_LARGE_TEXT_HEADER_WIDTH },
});
