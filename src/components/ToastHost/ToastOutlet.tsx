import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useToastStore } from '../../store/toastStore';
import { radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { FadeIn } from '../FadeIn';
import { Text } from '../Text';

const useOutletStore = create(() => ({ ids: [] as string[] }));

function useIsLastMountedOutlet(): boolean {
  const id = useId();
  useEffect(() => {
    useOutletStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOutletStore.setState(({ ids }) => ({
        ids: ids.filter(outletId => outletId !== id),
      }));
  }, [id]);
  return useOutletStore(({ ids }) => ids.at(-1) === id);
}

interface ToastOutletProps {
  /** A sheet uses `top`, where the toast does not cover its content. */
  edge?: 'top' | 'bottom';
}

/** Shows the toast. A modal covers the root's outlet, so it mounts its own, which takes over. */
export function ToastOutlet({
  edge = 'bottom',
}: ToastOutletProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const isLastMounted = useIsLastMountedOutlet();

  if (!toast || !isLastMounted) {
    return null;
  }
  const Icon = toast.kind === 'error' ? CircleAlert : CircleCheck;
  return (
    <KeyboardStickyView
      enabled={edge === 'bottom'}
      style={[
        styles.host,
        edge === 'top'
          ? { top: insets.top + spacing.sm }
          : { bottom: insets.bottom + sizes.tabBarHeight + spacing.xl },
      ]}
    >
      <FadeIn
        key={toast.message}
        offsetY={spacing.md}
        style={[
          styles.toast,
          {
            backgroundColor: colors.inverseSurface,
            borderColor: colors.controlBorder,
          },
        ]}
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
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
