import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
}: BadgeProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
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
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
