import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

interface FilterBarProps {
  ref?: Ref<ScrollView>;
  role?: 'tablist';
  children: ReactNode;
}

/** A row of chips. It scrolls to the screen's edges, past the gutter of its parent. */
export function FilterBar(props: FilterBarProps): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: spacing.sm },
});
