import { getStroke } from 'perfect-freehand';

import type { Stroke } from '../../services/api/schema';
import { listSamples } from '../../services/whiteboard/strokes';
import { buildLinePath, buildSmoothPath, PEN_THINNING } from './paths';

const PEN_OPTIONS = {
  thinning: PEN_THINNING,
  smoothing: 0.5,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};

// A page and its thumbnail show the same strokes.
const pathsByStroke = new WeakMap<Stroke, string>();

function buildStrokePath(stroke: Stroke): string {
  const samples = listSamples(stroke);
  if (stroke.tool !== 'pen') {
    return buildLinePath(stroke, samples);
  }
  const outline = getStroke(
    samples.map(({ x, y, pressure }) => [x, y, pressure / 100]),
    { ...PEN_OPTIONS, size: stroke.width },
  );
  return `${buildSmoothPath(outline.map(([x, y]) => ({ x, y })))}Z`;
}

export function getStrokePath(stroke: Stroke): string {
  const path = pathsByStroke.get(stroke) ?? buildStrokePath(stroke);
  pathsByStroke.set(stroke, path);
  return path;
}
