import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { spacing, useTheme } from '../../theme';

interface StickyFooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A bar that rises with the keyboard, except in a short window, where it would cover the field. */
export function StickyFooter({
  children,
  style,
}: StickyFooterProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={!isShort}
      offset={{ opened: bottom }}
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
