import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, useTheme } from '../../theme';
import { Text } from '../Text';

interface TileProps {
  icon?: LucideIcon;
  label?: string;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** A decorative tinted square with an icon or a short label. */
export function Tile({
  icon: Icon,
  label,
  tone = 'neutral',
  size = sizes.touchTarget,
  isRound = false,
}: TileProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      {Icon ? (
        <Icon size={sizes.icon} color={foreground} />
      ) : (
        <Text
          variant={size < sizes.touchTarget ? 'badge' : 'label'}
          tone={tone}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  round: { borderRadius: radii.pill },
});
