import { useLayout } from '../../hooks/useLayout';

/** Returns whether the window and the font size leave room for a report's columns. */
export function useHasColumns(): boolean {
  const { isTablet, hasLargeText } = useLayout();
  return isTablet && !hasLargeText;
}
