import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';

interface ListCardCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a card, so that a virtualised list can look like a single card. */
export function ListCardCell({
  index,
  rowCount,
  children,
}: ListCardCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {index > 0 && (
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  separator: { height: 1 },
});
