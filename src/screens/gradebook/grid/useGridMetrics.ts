import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';

const ROW_HEIGHT = 56;
const MIN_COLUMN_WIDTH = 104;
const NAME_WIDTH = 200;
const COMPACT_NAME_WIDTH = 124;
const AVERAGE_WIDTH = 84;
const MAX_FONT_SCALE = 1.4;

export interface GridMetrics {
  /** A phone has no room for avatars or for a column of averages. */
  isCompact: boolean;
  rowHeight: number;
  nameWidth: number;
  columnWidth: number;
  averageWidth: number;
}

/** The props of every text in the grid, whose cells grow with the font only up to this scale. */
export const gridTextProps = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  numberOfLines: 1,
};

/** Cells have fixed sizes, so that the separately scrolling parts of the grid stay aligned. */
export function useGridMetrics(
  gridWidth: number,
  columnCount: number,
): GridMetrics {
  const isCompact = !useLayout().isTablet;
  const scale = Math.max(
    1,
    Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE),
  );
  return useMemo(() => {
    const nameWidth = isCompact ? COMPACT_NAME_WIDTH : NAME_WIDTH;
    const averageWidth = isCompact ? 0 : AVERAGE_WIDTH * scale;
    const freeWidth = gridWidth - nameWidth - averageWidth;
    return {
      isCompact,
      nameWidth,
      averageWidth,
      rowHeight: Math.round(ROW_HEIGHT * scale),
      columnWidth: Math.floor(
        Math.max(MIN_COLUMN_WIDTH * scale, freeWidth / columnCount),
      ),
    };
  }, [isCompact, scale, gridWidth, columnCount]);
}
