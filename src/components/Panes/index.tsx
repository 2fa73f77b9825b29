import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

interface PanesProps {
  start: ReactNode;
  end: ReactNode;
  /** The share of the width that `start` takes on a tablet, from 0 to 1. */
  startFraction?: number;
}

/** Two panes side by side on a tablet, and one above the other on a phone. */
export function Panes({
  start,
  end,
  startFraction = 0.5,
}: PanesProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.stack, isTablet && styles.row]}>
      <View style={[styles.stack, isTablet && { flex: startFraction }]}>
        {start}
      </View>
      <View style={[styles.stack, isTablet && { flex: 1 - startFraction }]}>
        {end}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
});
