import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardController,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { TitleBlock } from '../TitleBlock';
import { SheetScrollView } from './SheetScrollView';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. In a short window it scrolls. */
  footer?: ReactNode;
  /** Pass false if `children` scroll by themselves, as a virtualised list does. */
  isScrollable?: boolean;
  onClose: () => void;
}

export function SheetPanel({
  title,
  subtitle,
  children,
  footer,
  isScrollable = true,
  onClose,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet, isShort, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingHorizontal: gutter }];
  const margin = isShort ? spacing.xs : spacing.xl;
  const hasFixedFooter = !(isShort && isScrollable);

  // A tap outside the field is how iOS users dismiss the keyboard, and must not discard their text.
  function dismissKeyboardOrClose(): void {
    if (KeyboardController.isVisible()) {
      void KeyboardController.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        isTablet && styles.centred,
        {
          paddingTop: insets.top + margin,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FadeIn
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-backdrop"
          onPress={dismissKeyboardOrClose}
          style={StyleSheet.absoluteFill}
        />
      </FadeIn>
      <FadeIn
        offsetY={spacing.xxl}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isTablet
            ? [styles.dialog, { marginBottom: Math.max(margin, insets.bottom) }]
            : { paddingBottom: insets.bottom },
          { backgroundColor: colors.surface },
        ]}
      >
        <View style={[styles.header, { paddingLeft: gutter }]}>
          <TitleBlock title={title} subtitle={subtitle} />
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {isScrollable ? (
          <SheetScrollView contentContainerStyle={contentStyle}>
            {children}
            {!hasFixedFooter && footer}
          </SheetScrollView>
        ) : (
          <View style={[contentStyle, styles.fixedContent]}>{children}</View>
        )}
        {footer && hasFixedFooter ? (
          <View style={[styles.footer, { padding: gutter }]}>{footer}</View>
        ) : null}
      </FadeIn>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  dialog: {
    width: sizes.dialogWidth,
    borderRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingRight: spacing.sm,
  },
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  fixedContent: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
