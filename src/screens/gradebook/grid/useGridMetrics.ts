import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';

const ROW_HEIGHT = 58;
const MIN_COLUMN_WIDTH = 96;
/** The part of the next column that stays in view: enough to show that the grid scrolls. */
const NEXT_COLUMN_VISIBLE_WIDTH = 14;
const NAME_WIDTH = 200;
const COMPACT_NAME_WIDTH = 120;
const AVERAGE_WIDTH = 84;
const MAX_FONT_SCALE = 1.4;

export interface GridMetrics {
  /** A phone has no room for avatars or for a column of averages. */
  isCompact: boolean;
  rowHeight: number;
  nameWidth: number;
  columnWidth: number;
  /** The width of all assessment columns. */
  contentWidth: number;
  averageWidth: number;
  /** The assessment columns scroll sideways. */
  hasOverflow: boolean;
}

/** The props of every text in the grid, whose cells grow with the font only up to this scale. */
export const gridTextProps = {
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  numberOfLines: 1,
};

function calculateColumnWidth(
  freeWidth: number,
  columnCount: number,
  minWidth: number,
): number {
  if (columnCount * minWidth <= freeWidth) {
    return Math.floor(freeWidth / columnCount);
  }
  const wholeColumnsWidth = Math.max(
    minWidth,
    freeWidth - NEXT_COLUMN_VISIBLE_WIDTH,
  );
  const wholeColumnCount = Math.floor(wholeColumnsWidth / minWidth);
  return Math.floor(wholeColumnsWidth / wholeColumnCount);
}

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
    const nameWidth = (isCompact ? COMPACT_NAME_WIDTH : NAME_WIDTH) * scale;
    const averageWidth = isCompact ? 0 : AVERAGE_WIDTH * scale;
    const freeWidth = gridWidth - nameWidth - averageWidth;
    const columnWidth = calculateColumnWidth(
      freeWidth,
      columnCount,
      MIN_COLUMN_WIDTH * scale,
    );
    return {
      isCompact,
      nameWidth,
      averageWidth,
      rowHeight: Math.round(ROW_HEIGHT * scale),
      columnWidth,
      contentWidth: columnCount * columnWidth,
      hasOverflow: columnCount * columnWidth > freeWidth,
    };
  }, [isCompact, scale, gridWidth, columnCount]);
}
