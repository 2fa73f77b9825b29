import type { Stroke } from '../../../services/api/schema';
import { clampValue } from '../../../utils/clampValue';

/** A longer pause between two strokes is shortened to this. */
const MAX_PAUSE_MS = 400;

interface TimedStroke {
  stroke: Stroke;
  startMs: number;
  endMs: number;
}

export interface Timeline {
  items: TimedStroke[];
  durationMs: number;
}

interface ReplayFrame {
  finishedCount: number;
  /** The part of the next stroke that has been drawn so far. */
  partialStroke: Stroke | null;
}

export function buildTimeline(strokes: Stroke[]): Timeline {
  const items: TimedStroke[] = [];
  for (const stroke of strokes) {
    const previous = items.at(-1);
    const pauseMs = previous
      ? stroke.startTimeMs -
        previous.stroke.startTimeMs -
        previous.stroke.durationMs
      : MAX_PAUSE_MS;
    const startMs =
      (previous?.endMs ?? 0) + clampValue(pauseMs, 0, MAX_PAUSE_MS);
    items.push({ stroke, startMs, endMs: startMs + stroke.durationMs });
  }
  return { items, durationMs: items.at(-1)?.endMs ?? 0 };
}

export function getReplayFrame(
  { items }: Timeline,
  positionMs: number,
): ReplayFrame {
  const finishedCount = items.filter(item => item.endMs <= positionMs).length;
  const next = items[finishedCount];
  const isDrawing = next && next.startMs < positionMs;
  return {
    finishedCount,
    partialStroke: isDrawing
      ? truncateStroke(
          next.stroke,
          (positionMs - next.startMs) / next.stroke.durationMs,
        )
      : null,
  };
}

function truncateStroke(stroke: Stroke, fraction: number): Stroke {
  if (stroke.shape) {
    const [startX = 0, startY = 0, endX = 0, endY = 0] = stroke.points;
    return {
      ...stroke,
      points: [
        startX,
        startY,
        startX + (endX - startX) * fraction,
        startY + (endY - startY) * fraction,
      ],
    };
  }
  const pointCount = Math.ceil(stroke.pressures.length * fraction);
  return {
    ...stroke,
    points: stroke.points.slice(0, 2 * pointCount),
    pressures: stroke.pressures.slice(0, pointCount),
  };
}
