import { clampValue } from '../../utils/clampValue';

/** Page units: a page is 1600 by 1000 on every device. Saved coordinates are fractions of that. */
export const PAGE_WIDTH = 1600;
export const PAGE_HEIGHT = 1000;
export const PAGE_ASPECT_RATIO = PAGE_WIDTH / PAGE_HEIGHT;

const FRACTION_STEP_COUNT = 10_000;

export interface Point {
  x: number;
  y: number;
}

export interface Sample extends Point {
  /** From 0 to 100. */
  pressure: number;
}

function roundFraction(fraction: number): number {
  return (
    Math.round(clampValue(fraction, 0, 1) * FRACTION_STEP_COUNT) /
    FRACTION_STEP_COUNT
  );
}

/** Converts `points` to the flat list of fractions that a stroke stores. */
export function normalisePoints(points: Point[]): number[] {
  return points.flatMap(({ x, y }) => [
    roundFraction(x / PAGE_WIDTH),
    roundFraction(y / PAGE_HEIGHT),
  ]);
}

export function measureDistanceToSegment(
  point: Point,
  start: Point,
  end: Point,
): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction =
    squaredLength === 0 ? 0 : clampValue(projection / squaredLength, 0, 1);
  return Math.hypot(
    start.x + fraction * deltaX - point.x,
    start.y + fraction * deltaY - point.y,
  );
}
