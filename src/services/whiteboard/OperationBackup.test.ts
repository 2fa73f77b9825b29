import { focusManager } from '@tanstack/react-query';

import {
  buildAddition,
  buildSavedWhiteboard,
  buildStroke,
  buildWhiteboard,
  buildWhiteboardPage,
} from '../../../test/builders/whiteboards';
import { createClientSocket, socketServer } from '../../../test/socketServer';
import {
  buildRefusal,
  serveOperationLog,
} from '../../../test/whiteboardServer';
import { createOrderedStorage } from '../orderedStorage';
import { OperationBackup } from './OperationBackup';
import { WhiteboardWriter } from './WhiteboardWriter';

const session = buildWhiteboard();

let storage: ReturnType<typeof createOrderedStorage>;

function settlePromises() {
  jest.runAllTicks();
  return jest.advanceTimersByTimeAsync(0);
}

/** Creates a writer as a newly started app does. */
async function createWriter(whiteboard = buildSavedWhiteboard()) {
  const writer = new WhiteboardWriter(createClientSocket().connect(), {
    writerId: 'writer-1',
    whiteboard,
  });
  await new OperationBackup(storage, jest.fn()).attachWriter(writer);
  return writer;
}

async function openWriter() {
  const writer = await createWriter();
  writer.open();
  await settlePromises();
  return writer;
}

async function listRestoredStrokes(whiteboard = buildSavedWhiteboard()) {
  await settlePromises();
  return (await createWriter(whiteboard)).editor.getCurrentPage().strokes;
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createOrderedStorage('operations');
  serveOperationLog();
});

it('stores nothing while the writer is connected', async () => {
  const writer = await openWriter();

  writer.editor.addStroke(buildStroke());

  expect(await storage.getAllKeys()).toEqual([]);
});

it('delivers a stroke drawn during a disconnection after a restart', async () => {
  const writer = await openWriter();
  socketServer.setReachable(false);
  writer.editor.addStroke(buildStroke(1));
  writer.close();

  const log = serveOperationLog();
  socketServer.setReachable(true);
  await openWriter();

  expect(log.operations).toEqual([buildAddition(1)]);
});

it('restores a stroke drawn before the disconnection was detected', async () => {
  const writer = await openWriter();
  writer.editor.addStroke(buildStroke());

  socketServer.setReachable(false);

  expect(await listRestoredStrokes()).toEqual([buildStroke()]);
});

it('restores a stroke drawn just before the app entered the background', async () => {
  const backup = new OperationBackup(storage, jest.fn());
  const writer = await createWriter();
  await backup.attachWriter(writer);
  const stopBackup = backup.start();
  writer.open();
  await settlePromises();
  writer.editor.addStroke(buildStroke());

  focusManager.setFocused(false);
  stopBackup();
  focusManager.setFocused(undefined);

  expect(await listRestoredStrokes()).toEqual([buildStroke()]);
});

it('restores a stroke after a second restart without a connection', async () => {
  (await createWriter()).editor.addStroke(buildStroke());

  await createWriter();

  expect(await listRestoredStrokes()).toEqual([buildStroke()]);
});

it('does not repeat a stroke that the server has saved', async () => {
  const writer = await createWriter();
  writer.editor.addStroke(buildStroke(1));
  writer.editor.addStroke(buildStroke(2));

  const strokes = await listRestoredStrokes(
    buildSavedWhiteboard({
      sequence: 1,
      pages: [buildWhiteboardPage(0, [buildStroke(1)])],
    }),
  );

  expect(strokes).toEqual([buildStroke(1), buildStroke(2)]);
});

it('restores a stroke whose sequence number another device has used', async () => {
  socketServer.setHandler('session:join', () =>
    buildRefusal('writer_replaced'),
  );
  const writer = await createWriter();
  writer.editor.addStroke(buildStroke(1));
  writer.open();

  const strokes = await listRestoredStrokes(
    buildSavedWhiteboard({
      sequence: 1,
      pages: [buildWhiteboardPage(0, [buildStroke(2)])],
    }),
  );

  expect(strokes).toEqual([buildStroke(1), buildStroke(2)]);
});

it('removes an operation once the server has saved it', async () => {
  const writer = await openWriter();
  socketServer.setReachable(false);
  writer.editor.addStroke(buildStroke());
  socketServer.setReachable(true);
  await settlePromises();

  socketServer.emitEvent('page:save', { sessionId: session.id, sequence: 1 });

  expect(await storage.getAllKeys()).toEqual([]);
});

it('discards an operation that the server refuses', async () => {
  socketServer.setHandler('stroke:add', () =>
    buildRefusal('session_full', 413),
  );
  const writer = await createWriter();
  writer.editor.addStroke(buildStroke());

  writer.open();

  expect(await listRestoredStrokes()).toEqual([]);
});
