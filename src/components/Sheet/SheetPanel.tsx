import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { TitleBlock } from '../TitleBlock';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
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
  const { isTablet, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const contentStyle = [styles.content, { paddingHorizontal: gutter }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        isTablet && styles.centred,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <FadeIn
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </FadeIn>
      <FadeIn
        offsetY={spacing.xxl}
        style={[
          styles.panel,
          isTablet ? styles.dialog : { paddingBottom: insets.bottom },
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fixedContent]}>{children}</View>
        )}
        {footer ? (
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
    marginBottom: spacing.xl,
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
