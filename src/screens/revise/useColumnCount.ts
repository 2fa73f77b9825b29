import { useWindowDimensions } from 'react-native';

/** A card's width plus its share of the gutters and the navigation rail. */
const WINDOW_WIDTH_PER_COLUMN = 360;

export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = WINDOW_WIDTH_PER_COLUMN * Math.max(1, fontScale);
  return Math.max(1, Math.floor(width / columnWidth));
}
