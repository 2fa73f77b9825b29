import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { sizes, useTheme } from '../../theme';
import { clampValue } from '../../utils/clampValue';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

interface ScrubberProps extends Pick<
  SliderProps,
  'style' | 'onSlidingStart' | 'onValueChange'
> {
  /** Screen readers read `label` and `valueText`. */
  label: string;
  valueText: string;
  value: number;
  maximumValue: number;
  /** Called when a drag ends, and for each step of a screen reader. */
  onSeek: (value: number) => void;
  isOnInverseSurface?: boolean;
}

/**
 * Screen readers adjust the outer view. The native slider reports no completed slide for them, and
 * reads its value as a percentage.
 */
export function Scrubber({
  label,
  valueText,
  onSeek,
  isOnInverseSurface = false,
  style,
  ...sliderProps
}: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const { value, maximumValue } = sliderProps;
  const playedColor = isOnInverseSurface ? colors.accent : colors.primary;

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = maximumValue / ACCESSIBILITY_STEP_COUNT;
    onSeek(clampValue(value + direction * step, 0, maximumValue));
  }

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(maximumValue)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={seekByStep}
      style={style}
    >
      <View aria-hidden>
        <Slider
          {...sliderProps}
          testID="scrubber-track"
          tapToSeek
          onSlidingComplete={onSeek}
          thumbTintColor={playedColor}
          minimumTrackTintColor={playedColor}
          maximumTrackTintColor={
            isOnInverseSurface
              ? colors.secondaryOnInverse
              : colors.controlBorder
          }
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
