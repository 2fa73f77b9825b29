/** A session's pages. server/sunslate/whiteboard/pages.py applies operations by the same rules. */
import type { Drawing, JoinResult, SavedWhiteboard } from '../api/schema';

export const MAX_PAGE_COUNT = 50;

export const EMPTY_PAGE: Drawing = {
  strokes: [],
  image: null,
  imageFrame: null,
};

export type Operation = JoinResult['operations'][number];

export interface Whiteboard {
  pages: Drawing[];
  currentPage: number;
  isScrollLocked: boolean;
  /** The number of the last operation that was applied. */
  sequence: number;
}

export const EMPTY_WHITEBOARD: Whiteboard = {
  pages: [EMPTY_PAGE],
  currentPage: 0,
  isScrollLocked: true,
  sequence: 0,
};

export function createWhiteboard({
  pages,
  session,
  isScrollLocked,
  sequence,
}: SavedWhiteboard): Whiteboard {
  return { pages, currentPage: session.currentPage, isScrollLocked, sequence };
}

export function getPage(
  whiteboard: Whiteboard,
  pageIndex = whiteboard.currentPage,
): Drawing {
  return whiteboard.pages[pageIndex] ?? EMPTY_PAGE;
}

export function hasContent(page: Drawing): boolean {
  return page.strokes.length > 0 || page.image !== null;
}

/** Only such an operation changes a page when it is applied a second time. */
export function isRepeatedAddition(
  whiteboard: Whiteboard,
  operation: Operation,
): boolean {
  if (operation.type !== 'stroke:add') {
    return false;
  }
  const addedIds = new Set(operation.strokes.map(stroke => stroke.id));
  const { strokes } = getPage(whiteboard, operation.pageIndex);
  return strokes.some(stroke => addedIds.has(stroke.id));
}

export function applyOperation(
  whiteboard: Whiteboard,
  operation: Operation,
): Whiteboard {
  const { type, sequence } = operation;
  if (type === 'lock:scroll') {
    return { ...whiteboard, sequence, isScrollLocked: operation.isLocked };
  }
  const { pageIndex } = operation;
  const pages = Array.from(
    { length: Math.max(whiteboard.pages.length, pageIndex + 1) },
    (_item, index) =>
      index === pageIndex
        ? editPage(getPage(whiteboard, index), operation)
        : getPage(whiteboard, index),
  );
  const isPageChange = type === 'page:add' || type === 'page:change';
  return {
    ...whiteboard,
    sequence,
    pages,
    currentPage: isPageChange ? pageIndex : whiteboard.currentPage,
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
