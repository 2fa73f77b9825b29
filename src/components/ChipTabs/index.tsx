import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from '../Chip';
import { FilterBar } from '../FilterBar';

/** The part of the previous tab that stays in view. */
const SCROLL_MARGIN = 96;

interface ChipTabsProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A `FilterBar` of tabs that keeps the selected one in view. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetByValue, setOffsetByValue] = useState<
    Partial<Record<Value, number>>
  >({});
  const windowWidth = useWindowDimensions().width;
  const selectedOffset = offsetByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
    });
  }, [selectedOffset, windowWidth]);

  return (
    <FilterBar ref={scrollViewRef} role="tablist">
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
    </FilterBar>
  );
}
