import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { brandColors, useTheme } from '../../theme';

const HEIGHT = 300;
const MIDDLE_STOP_Y = 110;

/** The yellow gradient behind a screen's header. The dark theme has none. */
export function HeaderGradient(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  if (isDark) {
    return null;
  }
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={brandColors.gradientTop} />
            <Stop
              offset={MIDDLE_STOP_Y / HEIGHT}
              stopColor={brandColors.gradientMiddle}
            />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
