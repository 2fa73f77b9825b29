import type { Size } from '../../../../components/ZoomablePage/viewport';
import type { ImageFrame } from '../../../../services/api/schema';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
} from '../../../../services/whiteboard/geometry';
import { clampValue } from '../../../../utils/clampValue';

const INSERTED_SIZE = 0.7;
const MIN_SIZE = 0.1;

/** Centres an image of `width` by `height` pixels on the page. */
export function createImageFrame({ width, height }: Size): ImageFrame {
  const scale =
    INSERTED_SIZE * Math.min(PAGE_WIDTH / width, PAGE_HEIGHT / height);
  const size = {
    width: (width * scale) / PAGE_WIDTH,
    height: (height * scale) / PAGE_HEIGHT,
  };
  return { ...size, x: (1 - size.width) / 2, y: (1 - size.height) / 2 };
}

/** Moves `frame` by `offset`, in page units, and keeps it on the page. */
export function moveFrame(frame: ImageFrame, offset: Point): ImageFrame {
  'worklet';
  return {
    ...frame,
    x: clampValue(frame.x + offset.x / PAGE_WIDTH, 0, 1 - frame.width),
    y: clampValue(frame.y + offset.y / PAGE_HEIGHT, 0, 1 - frame.height),
  };
}

/** Drags the bottom right corner of `frame` by `offset`, and keeps its proportions. */
export function resizeFrame(frame: ImageFrame, offset: Point): ImageFrame {
  'worklet';
  const { x, y, width, height } = frame;
  const scale = clampValue(
    1 + (offset.x + offset.y) / (width * PAGE_WIDTH + height * PAGE_HEIGHT),
    MIN_SIZE / Math.max(width, height),
    Math.min((1 - x) / width, (1 - y) / height),
  );
  // Rounding can put a product just above 1, which the server would refuse.
  return {
    x,
    y,
    width: Math.min(width * scale, 1),
    height: Math.min(height * scale, 1),
  };
}
