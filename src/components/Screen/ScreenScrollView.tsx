import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { sizes, spacing } from '../../theme';
import { ScrollViewRefContext } from './ScrollViewRefContext';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

/** Room between the focused field and the keyboard, for the field's error and a footer. */
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxl;

type ScreenScrollViewProps = ScrollOptions & ScrollViewProps;

export function ScreenScrollView({
  isNarrow,
  isRefreshable,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScrollProps({ isNarrow, isRefreshable });
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  return (
    <ScrollViewRefContext value={scrollViewRef}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        {...scrollProps}
        {...props}
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          styles.content,
          props.contentContainerStyle,
        ]}
      />
    </ScrollViewRefContext>
  );
}

/** The `renderFallback` of a `QueryBoundary` whose content scrolls by itself. */
export function renderInScrollView(content: ReactNode): ReactElement {
  return <ScreenScrollView>{content}</ScreenScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
