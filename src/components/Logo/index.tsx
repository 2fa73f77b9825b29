import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { brandColors, useTheme } from '../../theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect
        x={1}
        y={1}
        width={94}
        height={94}
        rx={23}
        fill={brandColors.navy}
        stroke={isDark ? colors.controlBorder : brandColors.navy}
        strokeWidth={2}
      />
      <Path d="M30 58a18 18 0 0 1 36 0z" fill={brandColors.gold} />
      <G strokeWidth={5} strokeLinecap="round">
        <Path
          d="M48 23v8M24 34l5.5 5.5M72 34l-5.5 5.5"
          stroke={brandColors.gold}
        />
        <Path d="M22 66h52M35 76h26" stroke={brandColors.white} />
      </G>
    </Svg>
  );
}
