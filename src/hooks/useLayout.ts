import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

interface Layout {
  /** Follows the window and not the device, so that rotation and split screen work. */
  isTablet: boolean;
  /** The horizontal padding of a screen. */
  gutter: number;
}

export function useLayout(): Layout {
  const isTablet = useWindowDimensions().width >= sizes.tabletBreakpoint;
  return { isTablet, gutter: isTablet ? spacing.xl : spacing.lg };
}
