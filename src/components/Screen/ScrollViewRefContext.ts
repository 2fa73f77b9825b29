import { createContext } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

/** The enclosing `ScreenScrollView`, for content that scrolls it. */
export const ScrollViewRefContext = createContext<
  AnimatedRef<KeyboardAwareScrollViewRef> | undefined
>(undefined);
