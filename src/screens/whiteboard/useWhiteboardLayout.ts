import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { whiteboardSizes } from '../../theme/whiteboard';

interface WhiteboardLayout {
  /** The page leaves room below it. */
  isPortrait: boolean;
  /** A phone in landscape, where the page leaves room only to its left and right. */
  isPhoneLandscape: boolean;
  hasButtonLabels: boolean;
}

export function useWhiteboardLayout(): WhiteboardLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { isShort } = useLayout();
  const isPortrait = height >= width;
  return {
    isPortrait,
    isPhoneLandscape: !isPortrait && isShort,
    hasButtonLabels:
      width >= whiteboardSizes.labelledMinWidth * fontScale && !isShort,
  };
}
