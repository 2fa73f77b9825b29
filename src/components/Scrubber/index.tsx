import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, useTheme } from '../../theme';

interface ScrubberProps extends Omit<SliderProps, 'ref'> {
  /** Read by screen readers. */
  label: string;
  isOnInverseSurface?: boolean;
}

export function Scrubber({
  label,
  isOnInverseSurface = false,
  style,
  ...sliderProps
}: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const playedColor = isOnInverseSurface ? colors.accent : colors.primary;
  return (
    <Slider
      {...sliderProps}
      // The native slider ignores `aria-label`, which only core components translate.
      accessibilityLabel={label}
      tapToSeek
      thumbTintColor={playedColor}
      minimumTrackTintColor={playedColor}
      maximumTrackTintColor={
        isOnInverseSurface ? colors.secondaryOnInverse : colors.controlBorder
      }
      style={[styles.slider, style]}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
