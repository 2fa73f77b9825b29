import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useHasColumns } from './useHasColumns';

interface CardPairProps {
  start: ReactNode;
  end: ReactNode;
  /** The share of the width that `start` takes on a tablet, from 0 to 1. */
  startFraction?: number;
}

/** Two cards of equal height side by side or, without room for columns, one above the other. */
export function CardPair({
  start,
  end,
  startFraction = 0.5,
}: CardPairProps): ReactElement {
  const hasColumns = useHasColumns();
  return (
    <View style={[styles.pair, hasColumns && styles.row]}>
      <View style={hasColumns && { flex: startFraction }}>{start}</View>
      <View style={hasColumns && { flex: 1 - startFraction }}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
