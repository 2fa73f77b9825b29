/** A draft is the stroke that is being drawn. It travels in batches and is never stored. */
import type { DraftBatch, DraftStart } from '../api/schema';
import type { Sample } from './geometry';

const ORIGIN: Sample = { x: 0, y: 0, pressure: 0 };
const SAMPLE_FIELDS = ['x', 'y', 'pressure'] as const;

export interface Draft extends DraftStart {
  samples: Sample[];
}

export function encodeSample(sample: Sample, previous = ORIGIN): number[] {
  return SAMPLE_FIELDS.map(
    field => Math.round(sample[field]) - Math.round(previous[field]),
  );
}

/** Returns null if `batch` cancels the draft, or continues one whose start was missed. */
export function applyDraftBatch(
  current: Draft | null,
  { start, deltas }: DraftBatch,
): Draft | null {
  const draft = start ? { ...start, samples: [] } : current;
  if (!draft || deltas.length === 0) {
    return null;
  }
  const samples = [...draft.samples];
  for (let index = 0; index < deltas.length; index += SAMPLE_FIELDS.length) {
    const { x, y, pressure } = samples.at(-1) ?? ORIGIN;
    samples.push({
      x: x + (deltas[index] ?? 0),
      y: y + (deltas[index + 1] ?? 0),
      pressure: pressure + (deltas[index + 2] ?? 0),
    });
  }
  return { ...draft, samples };
}
