import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Chip } from '../Chip';

interface ChipTabsProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of filter tabs. It scrolls to the screen's edges, past the gutter of its parent. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.tabs, { paddingHorizontal: gutter }]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: spacing.sm },
});
