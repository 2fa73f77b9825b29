import type { ClassWhiteboard, Stroke } from '../src/services/api/schema';
import {
  buildSavedWhiteboard,
  buildWhiteboard,
  buildWhiteboardPage,
} from './builders/whiteboards';
import { renderScreen } from './render';
import { server } from './server';
import { layOutPage } from './whiteboardPage';

export const VERTICAL_DRAG = [
  { x: 800, y: 100 },
  { x: 800, y: 400 },
  { x: 800, y: 900 },
];

export function renderTeacherWhiteboard(
  overrides: Partial<ClassWhiteboard> = {},
) {
  const { schoolClass, classId } = buildWhiteboard();
  server.setResponse('get', '/classes/{class_id}/whiteboard', {
    schoolClass,
    liveSession: null,
    interruptedSession: null,
    ...overrides,
  });
  return renderScreen('teacher', 'LiveWhiteboard', { classId });
}

/** Starts a session whose first page has `strokes`. */
export async function startSession(strokes: Stroke[] = []) {
  server.setResponse('post', '/classes/{class_id}/whiteboard-sessions', {
    writerId: 'writer-1',
    whiteboard: buildSavedWhiteboard({
      pages: [buildWhiteboardPage(0, strokes)],
    }),
  });
  const rendered = await renderTeacherWhiteboard();
  await layOutPage();
  return rendered;
}
