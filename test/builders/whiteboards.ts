import type {
  PollDetail,
  SavedWhiteboard,
  Stroke,
  StrokeAddition,
  WhiteboardPageDetail,
  WhiteboardSummary,
} from '../../src/services/api/schema';
import { EMPTY_PAGE } from '../../src/services/whiteboard/operations';
import { buildClass } from './classes';

/** A horizontal line across the middle of the page. */
export function buildStroke(
  number = 1,
  overrides: Partial<Stroke> = {},
): Stroke {
  return {
    id: `stroke-${number}`,
    tool: 'pen',
    color: '#1A1A2E',
    width: 6,
    points: [0.25, 0.5, 0.75, 0.5],
    pressures: [50, 50],
    startTimeMs: 1000 * number,
    durationMs: 1000,
    ...overrides,
  };
}

export function buildTextStroke(text: string, number = 1) {
  return buildStroke(number, {
    tool: 'text',
    text,
    pressures: [],
    durationMs: 0,
  });
}

export function buildAddition(
  sequence: number,
  stroke = buildStroke(sequence),
): StrokeAddition {
  return { type: 'stroke:add', sequence, pageIndex: 0, strokes: [stroke] };
}

export function buildWhiteboardPage(
  index = 0,
  strokes: Stroke[] = [],
): WhiteboardPageDetail {
  return {
    ...EMPTY_PAGE,
    id: `page-${index}`,
    sessionId: 'session-1',
    index,
    savedToPlan: false,
    strokes,
  };
}

export function buildWhiteboard(
  overrides: Partial<WhiteboardSummary> = {},
): WhiteboardSummary {
  const schoolClass = buildClass();
  return {
    id: 'session-1',
    classId: schoolClass.id,
    schoolClass,
    teacherId: 'colleague-1',
    teacher: { id: 'colleague-1', displayName: 'Vikram Sethi' },
    planId: null,
    title: 'Triangles',
    status: 'live',
    startedAt: new Date().toISOString(),
    endedAt: null,
    currentPage: 0,
    pageCount: 1,
    contentPageIndexes: [0],
    ...overrides,
  };
}

export function buildSavedWhiteboard(
  overrides: Partial<SavedWhiteboard> = {},
): SavedWhiteboard {
  return {
    session: buildWhiteboard(),
    polls: [],
    ownVotes: {},
    sequence: 0,
    isScrollLocked: true,
    pages: [buildWhiteboardPage()],
    ...overrides,
  };
}

export function buildPoll(overrides: Partial<PollDetail> = {}): PollDetail {
  return {
    id: 'poll-1',
    sessionId: 'session-1',
    pageIndex: 0,
    kind: 'yesNo',
    isOpen: true,
    isShared: false,
    revision: 1,
    counts: null,
    ...overrides,
  };
}
