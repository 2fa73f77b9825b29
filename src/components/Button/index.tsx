import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { radii, sizes, spacing, type Theme, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** `accent` is gold and marks the one main action of a screen. */
export type ButtonVariant =
  'accent' | 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  { colors, tones }: Theme,
  variant: ButtonVariant,
): { background: string; text: string } {
  return {
    accent: { background: colors.accent, text: colors.onAccent },
    primary: { background: colors.primary, text: colors.onPrimary },
    secondary: { background: colors.surface, text: colors.text },
    plain: { background: 'transparent', text: colors.text },
    destructive: { background: tones.red.foreground, text: colors.surface },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { background, text } = getVariantColors(theme, variant);
  const borderColor =
    variant === 'secondary' ? theme.colors.controlBorder : background;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, borderColor },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        Icon && <Icon size={sizes.icon} color={text} />
      )}
      <Text
        variant="label"
        align="center"
        style={[styles.label, { color: text }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
