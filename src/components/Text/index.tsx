import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type Colors,
  MAX_FONT_SCALE,
  type TextVariant,
  type Tone,
  useFontStyle,
  useTheme,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const fontStyle = useFontStyle(variant);
  const textColor = tone ? tones[tone].foreground : colors[color];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fontStyle, { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}
