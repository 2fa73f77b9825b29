import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { brandColors, radii, sizes, useTheme } from '../../theme';
import { Touchable } from '../Touchable';

interface PlayerButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isMain?: boolean;
  isBusy?: boolean;
}

export function PlayerButton({
  icon: Icon,
  label,
  onPress,
  isMain = false,
  isBusy = false,
}: PlayerButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isMain ? colors.onAccent : colors.onInverse;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, isMain && styles.main]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={sizes.icon} strokeWidth={2.5} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // The spinner can be replaced during a press, so it must not be the touch target.
    pointerEvents: 'box-only',
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  main: { width: sizes.button, backgroundColor: brandColors.gold },
});
