import type { JoinRequest, StrokeBatch } from '../src/services/api/schema';
import type { Operation } from '../src/services/whiteboard/operations';
import { socketServer } from './socketServer';

const OPERATION_EVENTS = [
  'stroke:add',
  'stroke:remove',
  'image:change',
  'page:add',
  'page:change',
  'lock:scroll',
];

export function buildRefusal(code: string, status = 409) {
  return { status, error: { code, message: code, fieldErrors: [] } };
}

/** Makes `socketServer` keep an operation log by the real server's rules, and returns the log. */
export function serveOperationLog() {
  const log = { operations: [] as Operation[], isOpen: false };
  const getSequence = () => log.operations.at(-1)?.sequence ?? 0;

  function appendOperation(operation: Operation) {
    if (!log.isOpen || operation.sequence > getSequence() + 1) {
      return buildRefusal(log.isOpen ? 'sequence_gap' : 'join_required');
    }
    log.operations[operation.sequence - 1] ??= operation;
    return {};
  }

  socketServer.setHandler('session:join', ({ sequence }: JoinRequest) => {
    log.isOpen = true;
    const operations = log.operations.filter(
      operation => operation.sequence > sequence,
    );
    return { sequence: getSequence(), operations, openPoll: null };
  });
  socketServer.setHandler('session:heartbeat', () =>
    log.isOpen ? { sequence: getSequence() } : buildRefusal('join_required'),
  );
  socketServer.setHandler('stroke:draw', () => ({}));
  socketServer.setHandler('stroke:batch', ({ additions }: StrokeBatch) =>
    additions.map(appendOperation).at(-1),
  );
  for (const event of OPERATION_EVENTS) {
    socketServer.setHandler(event, appendOperation);
  }
  return log;
}
