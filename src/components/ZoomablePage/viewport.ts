import {
  PAGE_ASPECT_RATIO,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
} from '../../services/whiteboard/geometry';
import { clampValue } from '../../utils/clampValue';

const MAX_ZOOM = 5;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the page's centre from the container's, in dp. */
export interface Viewport extends Point {
  zoom: number;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

/** Returns the width at which the whole page fits `container`. */
export function getFittedWidth(container: Size): number {
  'worklet';
  return Math.min(container.width, container.height * PAGE_ASPECT_RATIO);
}

/** Moves the page by `change`, but no edge of it further inside `container` than it must be. */
export function panViewport(
  { zoom, x, y }: Viewport,
  container: Size,
  change: Point,
): Viewport {
  'worklet';
  const pageWidth = getFittedWidth(container) * zoom;
  const maxX = Math.max(0, (pageWidth - container.width) / 2);
  const maxY = Math.max(
    0,
    (pageWidth / PAGE_ASPECT_RATIO - container.height) / 2,
  );
  return {
    zoom,
    x: clampValue(x + change.x, -maxX, maxX),
    y: clampValue(y + change.y, -maxY, maxY),
  };
}

/** Multiplies the zoom by `factor`, and keeps the part of the page under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  container: Size,
  focus: Point,
  factor: number,
): Viewport {
  'worklet';
  const zoom = clampValue(viewport.zoom * factor, 1, MAX_ZOOM);
  const growth = zoom / viewport.zoom - 1;
  return panViewport({ ...viewport, zoom }, container, {
    x: (container.width / 2 + viewport.x - focus.x) * growth,
    y: (container.height / 2 + viewport.y - focus.y) * growth,
  });
}

/** Converts `point` from the container's coordinates to page units. */
export function convertToPagePoint(
  viewport: Viewport,
  container: Size,
  point: Point,
): Point {
  'worklet';
  const unitsPerDp = PAGE_WIDTH / (getFittedWidth(container) * viewport.zoom);
  return {
    x:
      PAGE_WIDTH / 2 +
      (point.x - container.width / 2 - viewport.x) * unitsPerDp,
    y:
      PAGE_HEIGHT / 2 +
      (point.y - container.height / 2 - viewport.y) * unitsPerDp,
  };
}
