import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

interface IllustrationProps {
  icon: LucideIcon;
  height: number;
}

/** A tilted slate in front of the sun, with `icon` drawn on it. */
export function Illustration({
  icon: Icon,
  height,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 1.25} height={height} viewBox="0 0 180 144">
        <Circle cx={90} cy={72} r={72} fill={colors.accent} opacity={0.24} />
        <Circle cx={135} cy={32} r={22} fill={colors.accent} />
        <Rect
          x={30}
          y={31}
          width={120}
          height={82}
          rx={14}
          fill={colors.inverseSurface}
          transform="rotate(-5 90 72)"
        />
        <Path
          d="M10 30v12M4 36h12M169 100v10M164 105h10"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon size={height * 0.32} strokeWidth={2.25} color={colors.accent} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-5deg' }],
  },
});
