import { v4 as generateUuid } from 'uuid';

import { pageFont } from '../../theme/whiteboard';
import { clampValue } from '../../utils/clampValue';
import type { Stroke, StrokeStyle } from '../api/schema';
import {
  normalisePoints,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type Point,
  type Sample,
} from './geometry';

export const DEFAULT_PRESSURE = 50;
export const MAX_TEXT_LENGTH = 500;

const MAX_STROKE_DURATION_MS = 60_000;
const AVERAGE_CHARACTER_WIDTH_EM = 0.58;
const MAX_TEXT_WIDTH = 0.9 * PAGE_WIDTH;
/** The half of an emoji that a length limit can leave. The server cannot parse it. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** 48 random bits. An id needs to be unique only on its page, and every student receives it. */
function generateStrokeId(): string {
  return generateUuid().slice(-12);
}

export function createStroke(
  style: StrokeStyle,
  samples: Sample[],
  startTimeMs: number,
): Stroke {
  const endSamples = [...samples.slice(0, 1), ...samples.slice(-1)];
  return {
    ...style,
    id: generateStrokeId(),
    points: normalisePoints(style.shape ? endSamples : samples),
    pressures: style.shape
      ? []
      : samples.map(sample => Math.round(sample.pressure)),
    startTimeMs,
    durationMs: clampValue(Date.now() - startTimeMs, 0, MAX_STROKE_DURATION_MS),
  };
}

/** The text's box is estimated, and moves away from `position` as far as it must to fit the page. */
export function createTextStroke(
  { color, width: fontSize }: StrokeStyle,
  position: Point,
  text: string,
): Stroke {
  const lineWidths = text
    .split('\n')
    .map(
      line => Math.max(line.length, 1) * fontSize * AVERAGE_CHARACTER_WIDTH_EM,
    );
  const width = Math.min(Math.max(...lineWidths), MAX_TEXT_WIDTH);
  const lineCount = lineWidths.reduce(
    (count, lineWidth) => count + Math.ceil(lineWidth / width),
    0,
  );
  const height = lineCount * fontSize * pageFont.lineHeightScale;
  const x = Math.min(position.x, PAGE_WIDTH - width);
  const y = Math.min(position.y, PAGE_HEIGHT - height);
  return {
    id: generateStrokeId(),
    tool: 'text',
    color,
    width: fontSize,
    text: text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'),
    points: normalisePoints([
      { x, y },
      { x: x + width, y: y + height },
    ]),
    pressures: [],
    startTimeMs: Date.now(),
    durationMs: 0,
  };
}

/** Returns the points of `stroke` in page units. */
export function listSamples({ points, pressures }: Stroke): Sample[] {
  return Array.from({ length: points.length / 2 }, (_item, index) => ({
    x: (points[2 * index] ?? 0) * PAGE_WIDTH,
    y: (points[2 * index + 1] ?? 0) * PAGE_HEIGHT,
    pressure: pressures[index] ?? DEFAULT_PRESSURE,
  }));
}
