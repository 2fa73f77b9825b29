import { type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReanimatedFocusedInput } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';

/** The keyboard shrinks a sheet and never overlaps it, so this scrolls to the focused field on resize. */
export function SheetScrollView(props: ScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const { input } = useReanimatedFocusedInput();

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    const field = input.get()?.layout;
    if (!field) {
      return;
    }
    const freeHeight = nativeEvent.layout.height - field.height - spacing.xl;
    const minScrollY = field.contentY - Math.max(0, freeHeight);
    if (scrollY.current < minScrollY) {
      scrollView.current?.scrollTo({ y: minScrollY, animated: false });
    }
  }

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollY.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
    />
  );
}
