import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Pass false where there is no room for the background and its padding. */
  isFilled?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  isFilled = true,
}: BadgeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.badge,
        isFilled && [styles.filled, { backgroundColor: background }],
      ]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={foreground} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  filled: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
