import type { StrokeShape } from '../api/schema';
import type { Point } from './geometry';

const ELLIPSE_SEGMENT_COUNT = 120;
const ARROWHEAD_ANGLE = Math.PI / 6;
const ARROWHEAD_LENGTH = 40;

function listArrowPoints(start: Point, end: Point): Point[] {
  'worklet';
  const shaftAngle = Math.atan2(start.y - end.y, start.x - end.x);
  const length = Math.min(
    ARROWHEAD_LENGTH,
    Math.hypot(start.x - end.x, start.y - end.y),
  );
  const getBarb = (angle: number): Point => ({
    x: end.x + length * Math.cos(shaftAngle + angle),
    y: end.y + length * Math.sin(shaftAngle + angle),
  });
  return [start, end, getBarb(ARROWHEAD_ANGLE), end, getBarb(-ARROWHEAD_ANGLE)];
}

function listEllipsePoints(start: Point, end: Point): Point[] {
  'worklet';
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_item, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: (start.x + end.x + (end.x - start.x) * Math.cos(angle)) / 2,
      y: (start.y + end.y + (end.y - start.y) * Math.sin(angle)) / 2,
    };
  });
}

/** Returns the polyline of `shape`, dragged from the first to the last of `points`. */
export function listShapePoints(shape: StrokeShape, points: Point[]): Point[] {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  if (!start || !end) {
    return [];
  }
  switch (shape) {
    case 'line':
      return [start, end];
    case 'arrow':
      return listArrowPoints(start, end);
    case 'rectangle':
      return [
        start,
        { x: end.x, y: start.y },
        end,
        { x: start.x, y: end.y },
        start,
      ];
    case 'ellipse':
      return listEllipsePoints(start, end);
  }
}
