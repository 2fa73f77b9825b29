import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { FormScrollView } from '../FormScrollView';
import { ScrollViewRefContext } from './ScrollViewRefContext';
import { type ScrollOptions, useScrollProps } from './useScrollProps';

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
      <FormScrollView
        ref={scrollViewRef}
        {...scrollProps}
        {...props}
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

export function renderInNarrowScrollView(content: ReactNode): ReactElement {
  return <ScreenScrollView isNarrow>{content}</ScreenScrollView>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
