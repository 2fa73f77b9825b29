import type { PathProps } from 'react-native-svg';

import type { StrokeStyle } from '../../services/api/schema';
import { HIGHLIGHTER_OPACITY } from '../../theme/whiteboard';
import { PATH_SCALE } from './paths';

/** A pen's path is an outline to fill. Any other is a centre line. */
export function getPathProps({ tool, color, width }: StrokeStyle): PathProps {
  if (tool === 'pen') {
    return { fill: color };
  }
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width * PATH_SCALE,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeOpacity: tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1,
  };
}
