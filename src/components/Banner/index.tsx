import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Text } from '../Text';
import { TextLink, type TextLinkProps } from '../TextLink';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: TextLinkProps;
}

export function Banner({
  message,
  tone = 'red',
  icon: Icon = CircleAlert,
  action,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const isError = tone === 'red';

  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={foreground} />
      <Text
        role={isError ? 'alert' : undefined}
        variant="smallLabel"
        tone={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextLink color="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  // A wide action wraps below the message.
  message: { flexGrow: 1, flexBasis: '60%', minWidth: 0 },
});
