import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';

/** Returns the outlined box that every input control shares. */
export function useControlStyle(
  error: string | undefined,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors, tones } = useTheme();
  const restingBorderColor = isFocused ? colors.primary : colors.controlBorder;
  return [
    styles.control,
    {
      backgroundColor: colors.surface,
      borderColor: error ? tones.red.foreground : restingBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  control: {
    minHeight: sizes.field,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
