import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

interface PanesProps {
  start: ReactNode;
  /** Without it, `start` takes the whole width. */
  end: ReactNode;
  /** The share of the width that `start` takes in a wide window, from 0 to 1. */
  startFraction?: number;
}

/** Two panes side by side on a tablet, and one above the other on a phone. */
export function Panes({
  start,
  end,
  startFraction = 0.5,
}: PanesProps): ReactElement {
  const { isTablet, isWide } = useLayout();
  const isSplit = isTablet && Boolean(end);
  // In portrait, an unequal split would leave one pane narrower than a phone.
  const fraction = isWide ? startFraction : 0.5;
  return (
    <View style={[styles.stack, isSplit && styles.row]}>
      <View style={[styles.stack, isSplit && { flex: fraction }]}>{start}</View>
      <View style={[styles.stack, isSplit && { flex: 1 - fraction }]}>
        {end}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
