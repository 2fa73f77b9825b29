import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

/** A row of chips for a screen's toolbar. It scrolls to the screen's edges. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: spacing.sm },
});
