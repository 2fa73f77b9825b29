import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Chip } from '../Chip';

/** The part of the previous tab that stays in view. */
const SCROLL_MARGIN = 96;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetByValue, setOffsetByValue] = useState<
    Partial<Record<Value, number>>
  >({});
  const selectedOffset = offsetByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.tabs, { paddingHorizontal: gutter }]}
    >
      {options.map(option => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByValue(offsets => ({
              ...offsets,
              [option.value]: layout.x,
            }))
          }
        >
          <Chip
            role="tab"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: spacing.sm },
});
