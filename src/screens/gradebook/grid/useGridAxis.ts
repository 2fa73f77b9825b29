import { type ComponentProps, useEffect, useMemo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '../../../utils/clampValue';

/** The distance beyond each edge of the viewport within which items stay mounted. */
const OVERSCAN = 240;

interface GridAxisOptions<Item> {
  axis: 'x' | 'y';
  items: Item[];
  itemSize: number;
  /** The item to scroll into view, or -1 for none. */
  revealedIndex: number;
}

export interface IndexedItem<Item> {
  item: Item;
  index: number;
}

interface GridAxis<Item> {
  mountedItems: IndexedItem<Item>[];
  scrollOffset: SharedValue<number>;
  scrollProps: ComponentProps<typeof Animated.ScrollView>;
}

/** Virtualises the rows or the columns of the grid. A `FlatList` cannot do both at once. */
export function useGridAxis<Item>({
  axis,
  items,
  itemSize,
  revealedIndex,
}: GridAxisOptions<Item>): GridAxis<Item> {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const [viewportSize, setViewportSize] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset[axis]),
  );

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / itemSize),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setFirstVisibleIndex, index);
      }
    },
  );

  useEffect(() => {
    if (viewportSize > 0 && revealedIndex >= 0) {
      const maxOffset = revealedIndex * itemSize;
      const minOffset = maxOffset + itemSize - viewportSize;
      ref.current?.scrollTo({
        [axis]: clampValue(scrollOffset.get(), minOffset, maxOffset),
      });
    }
  }, [axis, itemSize, ref, revealedIndex, scrollOffset, viewportSize]);

  const startIndex = firstVisibleIndex - Math.floor(OVERSCAN / itemSize);
  const endIndex =
    firstVisibleIndex + Math.floor((viewportSize + OVERSCAN) / itemSize);
  const mountedItems = useMemo(
    () =>
      items
        .map((item, index) => ({ item, index }))
        .filter(({ index }) => index >= startIndex && index <= endIndex),
    [items, startIndex, endIndex],
  );

  return {
    mountedItems,
    scrollOffset,
    scrollProps: {
      ref,
      horizontal: axis === 'x',
      onScroll,
      onLayout: ({ nativeEvent: { layout } }) =>
        setViewportSize(axis === 'x' ? layout.width : layout.height),
    },
  };
}
