import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../store/toastStore';
import { radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { Text } from '../Text';

const DURATIONS_MS = { success: 3_000, error: 6_000 };

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const Icon = toast.kind === 'error' ? CircleAlert : CircleCheck;
  return (
    <KeyboardStickyView
      style={[
        styles.host,
        { bottom: insets.bottom + sizes.tabBarHeight + spacing.xl },
      ]}
    >
      <FadeIn
        key={toast.message}
        offsetY={spacing.md}
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Icon size={sizes.icon} color={colors.accent} />
        <Text role="alert" color="onInverse" style={styles.message}>
          {toast.message}
        </Text>
      </FadeIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
