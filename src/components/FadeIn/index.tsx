import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';

interface FadeInProps extends ViewProps {
  /** The vertical offset that the view slides in from. */
  offsetY?: number;
}

/** Fades in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeIn({
  offsetY = 0,
  style,
  ...props
}: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
