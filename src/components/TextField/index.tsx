import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import {
  MAX_FONT_SCALE,
  sizes,
  spacing,
  useFontStyle,
  useTheme,
} from '../../theme';
import { Field, type FieldProps } from '../Field';
import { useControlStyle } from '../Field/useControlStyle';
import { IconButton } from '../IconButton';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  /** A button inside the field's end. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon: Icon,
  action,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = useFontStyle('input');
  const { hasLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const controlStyle = useControlStyle(error, isFocused);

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      isLabelHidden={isLabelHidden}
    >
      <View style={[controlStyle, styles.control]}>
        {Icon && !hasLargeText && (
          <Icon size={sizes.icon} color={colors.text} />
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {action}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  // The control's border shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    paddingRight: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.button,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
