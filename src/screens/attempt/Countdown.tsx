import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { brandColors, radii, sizes, spacing, useTheme } from '../../theme';
import { formatClock } from '../../utils/format';

const WARNING_SECONDS = 60;

export function Countdown({
  remainingSeconds,
}: {
  remainingSeconds: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = formatClock(remainingSeconds).padStart('mm:ss'.length, '0');
  const isEnding = remainingSeconds <= WARNING_SECONDS;

  useAnnouncement(isEnding ? t('assessments.taking.lastMinute') : undefined);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('assessments.taking.timeLeft', { time })}
      style={[
        styles.pill,
        {
          backgroundColor: isEnding ? brandColors.live : colors.inverseSurface,
        },
      ]}
    >
      <Timer size={spacing.lg} color={colors.onInverse} />
      <Text variant="label" color="onInverse" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    minHeight: sizes.touchTarget - spacing.xs,
    borderRadius: radii.pill,
  },
  // The font's digits differ in width, which would resize the pill every second.
  time: { minWidth: sizes.button, textAlign: 'center' },
});
