import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `secondary` matches a secondary `Button` beside it. */
  variant?: 'outlined' | 'plain' | 'secondary';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && [
          styles.outlined,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        variant === 'secondary' && [
          styles.secondary,
          { borderColor: colors.controlBorder },
        ],
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Icon
        size={sizes.icon}
        color={isSelected ? colors.iconOnPrimary : colors.text}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderRadius: radii.pill },
  secondary: { width: sizes.button, height: sizes.button, borderWidth: 1 },
});
