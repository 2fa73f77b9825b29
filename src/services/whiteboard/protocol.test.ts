import fc from 'fast-check';

import {
  buildAddition,
  buildPoll,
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
import { getPage } from './operations';
import type { WhiteboardConnection } from './WhiteboardConnection';
import { WhiteboardViewer } from './WhiteboardViewer';
import { WhiteboardWriter } from './WhiteboardWriter';

const RECOVERY_TIME_MS = 70_000;

/** Delivers a pending `connect` event first, so that the promises that it starts settle too. */
function advanceTime(durationMs = 0) {
  jest.runAllTicks();
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function openConnection<Connection extends WhiteboardConnection>(
  connection: Connection,
) {
  connection.open();
  await advanceTime();
  return connection;
}

function openWriter() {
  return openConnection(
    new WhiteboardWriter(createClientSocket().connect(), {
      writerId: 'writer-1',
      whiteboard: buildSavedWhiteboard(),
    }),
  );
}

function openViewer(fetchWhiteboard = async () => buildSavedWhiteboard()) {
  return openConnection(
    new WhiteboardViewer(
      createClientSocket().connect(),
      buildWhiteboard(),
      fetchWhiteboard,
    ),
  );
}

function listStrokeIds(connection: WhiteboardConnection) {
  return getPage(connection.store.getState().whiteboard).strokes.map(
    stroke => stroke.id,
  );
}

let log: ReturnType<typeof serveOperationLog>;

function loseLog() {
  Object.assign(log, { operations: [], isOpen: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  log = serveOperationLog();
});

describe('WhiteboardWriter', () => {
  it('delivers strokes drawn during a disconnection', async () => {
    const writer = await openWriter();
    socketServer.setReachable(false);
    writer.editor.addStroke(buildStroke(1));

    socketServer.setReachable(true);
    await advanceTime();

    expect(log.operations).toEqual([buildAddition(1)]);
  });

  it('sends unsaved operations again when a heartbeat finds the log lost', async () => {
    const writer = await openWriter();
    writer.editor.addStroke(buildStroke(1));

    loseLog();
    await advanceTime(RECOVERY_TIME_MS);

    expect(log.operations).toEqual([buildAddition(1)]);
  });

  it('forgets an operation once it is saved', async () => {
    const writer = await openWriter();
    writer.editor.addStroke(buildStroke(1));
    socketServer.emitEvent('page:save', {
      sessionId: 'session-1',
      sequence: 1,
    });

    loseLog();
    await advanceTime(RECOVERY_TIME_MS);

    expect(socketServer.listPayloads('stroke:add')).toHaveLength(1);
  });

  it('sends a waiting stroke before a later operation', async () => {
    const writer = await openWriter();
    writer.editor.addStroke(buildStroke(1));
    writer.editor.addStroke(buildStroke(2));

    writer.submitEdit({ type: 'page:add', pageIndex: 1 });
    await advanceTime();

    expect(log.operations.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
  });

  it('sends a waiting stroke when it closes', async () => {
    const writer = await openWriter();
    writer.editor.addStroke(buildStroke(1));
    writer.editor.addStroke(buildStroke(2));

    writer.close();
    await advanceTime();

    expect(log.operations).toEqual([buildAddition(1), buildAddition(2)]);
  });

  it('stops when another device has become the writer', async () => {
    const writer = await openWriter();
    socketServer.setHandler('session:join', () =>
      buildRefusal('writer_replaced'),
    );

    socketServer.emitEvent('session:reset', { sessionId: 'session-1' });
    await advanceTime();

    expect(writer.store.getState().status).toBe('failed');
  });

  it('leaves a viewer with its strokes after any series of failures', async () => {
    const step = fc.constantFrom(
      'draw',
      'undo',
      'disconnect',
      'reconnect',
      'loseLog',
      'wait',
    );
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 25, size: 'max' }),
      async steps => {
        jest.clearAllTimers();
        socketServer.reset();
        log = serveOperationLog();
        const writer = await openWriter();
        for (const [index, name] of [...steps, 'reconnect'].entries()) {
          await {
            draw: () => writer.editor.addStroke(buildStroke(index)),
            undo: () => writer.editor.undoChange(),
            disconnect: () => socketServer.setReachable(false),
            reconnect: () => socketServer.setReachable(true),
            wait: () => advanceTime(1000),
            loseLog,
          }[name]();
        }
        await advanceTime(RECOVERY_TIME_MS);

        expect(listStrokeIds(await openViewer())).toEqual(
          listStrokeIds(writer),
        );
      },
    );

    await fc.assert(property, { numRuns: 30 });
  });
});

describe('WhiteboardViewer', () => {
  const whiteboardWithOneStroke = buildSavedWhiteboard({
    sequence: 1,
    pages: [buildWhiteboardPage(0, [buildStroke(1)])],
  });

  it('applies the replayed operations to the saved pages', async () => {
    log.operations = [buildAddition(1), buildAddition(2)];

    const viewer = await openViewer(async () => whiteboardWithOneStroke);

    expect(listStrokeIds(viewer)).toEqual(['stroke-1', 'stroke-2']);
  });

  it('loads the pages again if the log no longer reaches back to them', async () => {
    log.operations = [buildAddition(2)];

    const viewer = await openViewer(
      jest
        .fn()
        .mockResolvedValueOnce(buildSavedWhiteboard())
        .mockResolvedValue(whiteboardWithOneStroke),
    );

    expect(listStrokeIds(viewer)).toEqual(['stroke-1', 'stroke-2']);
  });

  it('applies an operation that overtakes the acknowledgement of its join', async () => {
    socketServer.setHandler('session:join', () => {
      socketServer.emitEvent('stroke:add', buildAddition(1));
      return { sequence: 0, operations: [], openPoll: null };
    });

    expect(listStrokeIds(await openViewer())).toEqual(['stroke-1']);
  });

  it('ignores a repeated operation', async () => {
    log.operations = [buildAddition(1)];
    const viewer = await openViewer();

    socketServer.emitEvent('stroke:add', buildAddition(1));

    expect(listStrokeIds(viewer)).toEqual(['stroke-1']);
  });

  it('joins again after a gap in the sequence numbers', async () => {
    const viewer = await openViewer();
    log.operations = [buildAddition(1), buildAddition(2)];

    socketServer.emitEvent('stroke:add', buildAddition(2));
    await advanceTime();

    expect(listStrokeIds(viewer)).toEqual(['stroke-1', 'stroke-2']);
  });

  it("applies a batch's strokes and then its draft", async () => {
    const viewer = await openViewer();
    const style = { tool: 'pen', color: '#000000', width: 6 } as const;

    socketServer.emitEvent('stroke:batch', {
      additions: [buildAddition(1), buildAddition(2)],
      draft: { start: { pageIndex: 0, style }, deltas: [1, 2, 50] },
    });

    expect(listStrokeIds(viewer)).toEqual(['stroke-1', 'stroke-2']);
    expect(viewer.draftStore.getState().draft.samples).toHaveLength(1);
  });

  it('learns of a missed last operation from its heartbeat', async () => {
    const viewer = await openViewer();
    log.operations = [buildAddition(1)];

    await advanceTime(RECOVERY_TIME_MS);

    expect(listStrokeIds(viewer)).toEqual(['stroke-1']);
  });

  it('does not reopen a poll for an overtaken event', async () => {
    const viewer = await openViewer();

    socketServer.emitEvent(
      'poll:change',
      buildPoll({ revision: 3, isOpen: false }),
    );
    socketServer.emitEvent('poll:change', buildPoll({ revision: 2 }));

    expect(viewer.store.getState().openPoll).toBeNull();
  });
});
