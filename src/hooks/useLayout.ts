import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

const WIDE_BREAKPOINT = 960;

interface Layout {
  /** Follows the window and not the device, so that rotation and split screen work. */
  isTablet: boolean;
  /** True for a tablet in landscape. */
  isWide: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isTablet = width >= sizes.tabletBreakpoint;
  return {
    isTablet,
    isWide: width >= WIDE_BREAKPOINT,
    gutter: isTablet ? spacing.xl : spacing.lg,
  };
}
