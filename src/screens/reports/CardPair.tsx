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
  return isTablet ? (
    <View style={styles.row}>
      <View style={{ flex: startFraction }}>{start}</View>
      <View style={{ flex: 1 - startFraction }}>{end}</View>
    </View>
  ) : (
    <>
      {start}
      {end}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
