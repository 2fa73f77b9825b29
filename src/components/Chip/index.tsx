import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio' | 'switch';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  maxWidth?: number;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  maxWidth,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={
        role === 'radio' || role === 'switch' ? isSelected : undefined
      }
      onPress={() => onPress()}
      style={[
        styles.chip,
        { maxWidth },
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {Icon && <Icon size={spacing.lg} color={colors[textColor]} />}
      <Text
        variant="label"
        color={textColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {TrailingIcon && (
        <TrailingIcon size={spacing.lg} color={colors[textColor]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
