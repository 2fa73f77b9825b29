/** SVG paths that are also built on the UI thread. A worklet must be defined before its callers. */
import type { StrokeStyle } from '../../services/api/schema';
import type { Point, Sample } from '../../services/whiteboard/geometry';
import { listShapePoints } from '../../services/whiteboard/shapes';

/** How much pressure changes a pen's width, from 0 to 1. */
export const PEN_THINNING = 0.6;

/** Paths are in integer tenths of a page unit, which format and parse faster than decimals. */
export const PATH_SCALE = 10;

/** Rounds to an even number, so that the midpoint of two coordinates is an integer too. */
function scaleCoordinate(coordinate: number): number {
  'worklet';
  return 2 * Math.round((coordinate * PATH_SCALE) / 2);
}

function joinPoints(points: Point[]): string {
  'worklet';
  return points
    .map(({ x, y }) => `${scaleCoordinate(x)} ${scaleCoordinate(y)}`)
    .join(' ');
}

/**
 * Returns the first of `points`, then curves through the midpoints of the segments between them.
 * The `t` command takes the offsets between the midpoints, and infers `points` as control points.
 */
function joinWithCurves(points: Point[]): string {
  'worklet';
  const offsets: number[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    offsets.push(
      (scaleCoordinate(next.x) - scaleCoordinate(previous.x)) / 2,
      (scaleCoordinate(next.y) - scaleCoordinate(previous.y)) / 2,
    );
  });
  return `${joinPoints(points.slice(0, 1))}t${offsets.join(' ')}`;
}

export function buildSmoothPath(points: Point[]): string {
  'worklet';
  return `M${joinWithCurves(points)}`;
}

/** Approximates perfect-freehand's outline, since a worklet cannot call that library. */
export function buildDraftOutline(samples: Sample[], width: number): string {
  'worklet';
  const leftEdge: Point[] = [];
  const rightEdge: Point[] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const next = samples[index + 1] ?? sample;
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x);
    const radius = width * (0.5 + PEN_THINNING * (sample.pressure / 100 - 0.5));
    const offsetX = radius * Math.sin(angle);
    const offsetY = -radius * Math.cos(angle);
    leftEdge.push({ x: sample.x + offsetX, y: sample.y + offsetY });
    rightEdge.push({ x: sample.x - offsetX, y: sample.y - offsetY });
  });
  rightEdge.reverse();
  // SVG enlarges an arc's radius to reach its end point, which makes each cap a semicircle.
  const buildCap = (edge: Point[]): string =>
    `A1 1 0 0 1 ${joinPoints(edge.slice(0, 1))}`;
  return `M${joinWithCurves(leftEdge)}${buildCap(rightEdge)}L${joinWithCurves(rightEdge)}${buildCap(leftEdge)}Z`;
}

/** Returns the centre line of a highlighter stroke or a shape. */
export function buildLinePath({ shape }: StrokeStyle, points: Point[]): string {
  'worklet';
  return shape
    ? `M${joinPoints(listShapePoints(shape, points))}`
    : buildSmoothPath(points);
}
