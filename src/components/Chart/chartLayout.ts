import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { spacing } from '../../theme';

export const MIN_CHART_HEIGHT = 200;
export const Y_AXIS_WIDTH = 48;
export const X_LABEL_WIDTH = 64;
const X_AXIS_HEIGHT = 28;
const Y_TICK_COUNT = 3;

/** A position on the x axis. */
export interface ChartCategory {
  axisLabel: string;
  /** Heads the tooltip, and is read by screen readers. */
  description: string;
}

export interface SeriesAppearance {
  name: string;
  color: string;
  /** An SVG dash pattern, which tells lines apart without colour and where they overlap. */
  dashArray?: number[];
}

export interface ChartSeries extends SeriesAppearance {
  /** One value per category. Null means that there is no data. */
  values: (number | null)[];
}

export interface ChartProps {
  /** Starts the text alternative. */
  title: string;
  categories: ChartCategory[];
  formatValue: (value: number | null) => string;
  formatTick: (value: number) => string;
  /** Shown when no series has a value. */
  emptyMessage: string;
}

export type Domain = [min: number, max: number];

export interface ChartScales {
  /** Maps a category's index to the centre of its band. */
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  bandWidth: number;
  yTicks: number[];
}

export function listValues(series: ChartSeries[]): number[] {
  return series.flatMap(({ values }) => values).filter(value => value !== null);
}

export function createScales(
  { width, height }: { width: number; height: number },
  categoryCount: number,
  domain: Domain,
): ChartScales {
  const x = scaleLinear(
    [-0.5, categoryCount - 0.5],
    [Y_AXIS_WIDTH, width - spacing.sm],
  );
  const y = scaleLinear(domain, [height - X_AXIS_HEIGHT, spacing.md]).nice(
    Y_TICK_COUNT,
  );
  return {
    x,
    y,
    bandWidth: x(1) - x(0),
    yTicks: y.ticks(Y_TICK_COUNT).filter(Number.isInteger),
  };
}

/** Returns evenly spaced indexes, ending at the last, that are at least `minDistance` apart. */
export function selectLabelIndexes(
  categoryCount: number,
  bandWidth: number,
  minDistance: number,
): number[] {
  const step = Math.ceil(minDistance / bandWidth);
  return Array.from({ length: categoryCount }, (_, index) => index).filter(
    index => (categoryCount - 1 - index) % step === 0,
  );
}
