import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { Drawing, Stroke } from '../api/schema';
import type { Operation } from './operations';

const MAX_ADDED_STROKE_COUNT = 20;
const MAX_REMOVED_STROKE_COUNT = 1000;

type OmitSequence<Union> = Union extends unknown
  ? Omit<Union, 'sequence'>
  : never;

/** An operation that has no sequence number yet. */
export type Edit = OmitSequence<Operation>;

function subtractStrokes(page: Drawing, other: Drawing): Stroke[] {
  const otherIds = new Set(other.strokes.map(stroke => stroke.id));
  return page.strokes.filter(stroke => !otherIds.has(stroke.id));
}

/** Returns the edits that turn `current` into `target`, each within the server's limits. */
export function listPageEdits(
  pageIndex: number,
  current: Drawing,
  target: Drawing,
): Edit[] {
  const edits: Edit[] = [];
  const removedIds = subtractStrokes(current, target).map(stroke => stroke.id);
  for (const strokeIds of splitIntoChunks(
    removedIds,
    MAX_REMOVED_STROKE_COUNT,
  )) {
    edits.push({ type: 'stroke:remove', pageIndex, strokeIds });
  }
  const addedStrokes = subtractStrokes(target, current);
  for (const strokes of splitIntoChunks(addedStrokes, MAX_ADDED_STROKE_COUNT)) {
    edits.push({ type: 'stroke:add', pageIndex, strokes });
  }
  const { image, imageFrame } = target;
  if (image !== current.image || imageFrame !== current.imageFrame) {
    edits.push({
      type: 'image:change',
      pageIndex,
      image,
      imageFrame,
    });
  }
  return edits;
}
