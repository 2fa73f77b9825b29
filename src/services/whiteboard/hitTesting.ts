import type { Stroke } from '../api/schema';
import { measureDistanceToSegment, type Point } from './geometry';
import { listShapePoints } from './shapes';
import { listSamples } from './strokes';

type Segment = [start: Point, end: Point];

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// The eraser tests every stroke of the page at each pointer event.
const boundsByStroke = new WeakMap<Stroke, Bounds>();

function calculateBounds(points: Point[], margin: number): Bounds {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  return {
    left: Math.min(...xValues) - margin,
    top: Math.min(...yValues) - margin,
    right: Math.max(...xValues) + margin,
    bottom: Math.max(...yValues) + margin,
  };
}

function listPolylinePoints(stroke: Stroke): Point[] {
  const samples = listSamples(stroke);
  return stroke.shape ? listShapePoints(stroke.shape, samples) : samples;
}

function getStrokeBounds(stroke: Stroke): Bounds {
  const bounds =
    boundsByStroke.get(stroke) ??
    calculateBounds(
      listPolylinePoints(stroke),
      stroke.tool === 'text' ? 0 : stroke.width / 2,
    );
  boundsByStroke.set(stroke, bounds);
  return bounds;
}

function areOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left <= second.right &&
    second.left <= first.right &&
    first.top <= second.bottom &&
    second.top <= first.bottom
  );
}

function areOnOppositeSides(
  [start, end]: Segment,
  [first, second]: Segment,
): boolean {
  const getSide = (point: Point): number =>
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x);
  return getSide(first) * getSide(second) < 0;
}

function measureSegmentDistance(first: Segment, second: Segment): number {
  if (areOnOppositeSides(first, second) && areOnOppositeSides(second, first)) {
    return 0;
  }
  return Math.min(
    ...first.map(point => measureDistanceToSegment(point, ...second)),
    ...second.map(point => measureDistanceToSegment(point, ...first)),
  );
}

/** Whether a circle of `radius` that moves along `path` touches `stroke`. */
export function isStrokeTouched(
  stroke: Stroke,
  path: Segment,
  radius: number,
): boolean {
  if (!areOverlapping(getStrokeBounds(stroke), calculateBounds(path, radius))) {
    return false;
  }
  return (
    stroke.tool === 'text' ||
    listPolylinePoints(stroke).some(
      (point, index, points) =>
        measureSegmentDistance([point, points[index + 1] ?? point], path) <=
        radius + stroke.width / 2,
    )
  );
}
