import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { whiteboardSizes } from '../../../theme/whiteboard';

interface SwatchProps {
  label: string;
  color: string;
  diameter?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A dot that chooses a colour or a width. */
export function Swatch({
  label,
  color,
  diameter = whiteboardSizes.swatch,
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.centred, styles.target]}
    >
      <View
        style={[
          styles.centred,
          styles.ring,
          isSelected && { borderColor: colors.primary },
        ]}
      >
        <View
          style={[
            styles.dot,
            {
              width: diameter,
              height: diameter,
              backgroundColor: color,
              borderColor: isDark ? colors.secondaryText : color,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  ring: {
    width: whiteboardSizes.swatch + spacing.sm,
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  dot: { borderWidth: 1, borderRadius: radii.pill },
});
