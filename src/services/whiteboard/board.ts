/** A session's pages. server/sunslate/whiteboard/pages.py applies operations by the same rules. */
import type { Drawing, JoinResult, SavedBoard } from '../api/schema';

export const MAX_PAGE_COUNT = 50;

export const EMPTY_PAGE: Drawing = {
  strokes: [],
  image: null,
  imageFrame: null,
};

export type Operation = JoinResult['operations'][number];

export interface Board {
  pages: Drawing[];
  currentPage: number;
  isScrollLocked: boolean;
  /** The number of the last operation that was applied. */
  sequence: number;
}

export const EMPTY_BOARD: Board = {
  pages: [EMPTY_PAGE],
  currentPage: 0,
  isScrollLocked: true,
  sequence: 0,
};

export function createBoard({
  pages,
  session,
  isScrollLocked,
  sequence,
}: SavedBoard): Board {
  return { pages, currentPage: session.currentPage, isScrollLocked, sequence };
}

export function getPage(board: Board, pageIndex = board.currentPage): Drawing {
  return board.pages[pageIndex] ?? EMPTY_PAGE;
}

export function hasContent(page: Drawing): boolean {
  return page.strokes.length > 0 || page.image !== null;
}

export function applyOperation(board: Board, operation: Operation): Board {
  const { type, sequence } = operation;
  if (type === 'lock:scroll') {
    return { ...board, sequence, isScrollLocked: operation.isLocked };
  }
  const { pageIndex } = operation;
  const pages = Array.from(
    { length: Math.max(board.pages.length, pageIndex + 1) },
    (_item, index) =>
      index === pageIndex
        ? editPage(getPage(board, index), operation)
        : getPage(board, index),
  );
  const isPageChange = type === 'page:add' || type === 'page:change';
  return {
    ...board,
    sequence,
    pages,
    currentPage: isPageChange ? pageIndex : board.currentPage,
  };
}

function editPage(page: Drawing, operation: Operation): Drawing {
  switch (operation.type) {
    case 'stroke:add': {
      const strokes = [...page.strokes, ...operation.strokes];
      strokes.sort((first, second) => first.startTimeMs - second.startTimeMs);
      return { ...page, strokes };
    }
    case 'stroke:remove': {
      const removedIds = new Set(operation.strokeIds);
      return {
        ...page,
        strokes: page.strokes.filter(stroke => !removedIds.has(stroke.id)),
      };
    }
    case 'image:change': {
      const { image, imageFrame } = operation;
      return { ...page, image, imageFrame };
    }
    default:
      return page;
  }
}
