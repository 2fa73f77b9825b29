import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

const WIDE_BREAKPOINT = 960;
const SHORT_WINDOW_HEIGHT = 500;
const LARGE_FONT_SCALE = 1.5;

interface Layout {
  /** Follows the window and not the device, so that rotation and split screen work. */
  isTablet: boolean;
  /** True for a tablet in landscape. */
  isWide: boolean;
  /** True for a phone in landscape, where the keyboard covers half of the window. */
  isShort: boolean;
  /** The system's font size leaves no room for two texts in one row. */
  hasLargeText: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= sizes.tabletBreakpoint;
  return {
    isTablet,
    isWide: width >= WIDE_BREAKPOINT,
    isShort: height < SHORT_WINDOW_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
