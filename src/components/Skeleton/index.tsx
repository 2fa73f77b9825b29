import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { opacities, radii, sizes, spacing, useTheme } from '../../theme';
import { ListCard } from '../ListCard';

const PULSE_DURATION_MS = 800;

/** Pulses a layout of `SkeletonBlock`s and announces it as loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // An unfocused screen does not load, so its skeleton stays until the user returns.
    if (!isFocused) {
      return;
    }
    opacity.set(1);
    opacity.set(
      withRepeat(
        withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
    return () => cancelAnimation(opacity);
  }, [isFocused, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = spacing.md,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.block, { width, height, backgroundColor: colors.border }]}
    />
  );
}

export function ListSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock
              width={sizes.touchTarget}
              height={sizes.touchTarget}
            />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="40%" />
            </View>
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  block: { borderRadius: radii.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
