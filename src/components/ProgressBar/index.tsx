import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, radii, type Tone, useTheme } from '../../theme';

interface ProgressBarProps {
  percent: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  percent,
  label,
  tone = 'indigo',
  style,
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {
      duration: ANIMATION_DURATION_MS,
    }),
  }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: tones[tone].foreground },
          widthStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill },
});
