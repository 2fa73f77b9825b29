import { useWindowDimensions } from 'react-native';

import { boardSizes } from '../../theme/whiteboard';

interface BoardLayout {
  /** The page leaves room below it. */
  isUpright: boolean;
  /** A phone on its side, where the page leaves room only to its left and right. */
  isSideways: boolean;
  hasButtonLabels: boolean;
}

export function useBoardLayout(): BoardLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isUpright = height >= width;
  return {
    isUpright,
    isSideways: !isUpright && height < boardSizes.sidewaysMaxHeight,
    hasButtonLabels:
      width >= boardSizes.labelledMinWidth * fontScale &&
      height >= boardSizes.sidewaysMaxHeight,
  };
}
