import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

interface CardPairProps {
  start: ReactNode;
  end: ReactNode;
  /** The share of the width that `start` takes on a tablet, from 0 to 1. */
  startFraction?: number;
}

/** Two cards of equal height on a tablet, and one above the other on a phone. */
export function CardPair({
  start,
  end,
  startFraction = 0.5,
}: CardPairProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View style={[styles.pair, isTablet && styles.row]}>
      <View style={isTablet && { flex: startFraction }}>{start}</View>
      <View style={isTablet && { flex: 1 - startFraction }}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
