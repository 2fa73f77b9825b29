import type { ImageStyle } from 'react-native';

import type { ImageFrame } from '../../services/api/schema';

type FrameStyle = Pick<
  ImageStyle,
  'position' | 'left' | 'top' | 'width' | 'height'
>;

export function getFrameStyle({ x, y, width, height }: ImageFrame): FrameStyle {
  'worklet';
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
