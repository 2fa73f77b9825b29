import type { Socket } from 'socket.io-client';

import { ApiError, createNetworkError } from './api/ApiError';
import type {
  DraftBatch,
  EmptyPayload,
  JoinRequest,
  JoinResult,
  LogPosition,
  SocketRefusal,
  StrokeBatch,
} from './api/schema';
import type { Operation } from './whiteboard/operations';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** The payload and the acknowledgement of each event that the app sends. */
type SocketRequests = {
  'session:join': { payload: JoinRequest; result: JoinResult };
  'session:heartbeat': { payload: EmptyPayload; result: LogPosition };
  'stroke:draw': { payload: DraftBatch; result: object };
  'stroke:batch': { payload: StrokeBatch; result: object };
} & Record<Operation['type'], { payload: Operation; result: object }>;

/** Sends `event` and resolves to its acknowledgement. Every failure is an `ApiError`. */
export async function sendSocketRequest<Event extends keyof SocketRequests>(
  socket: Socket,
  event: Event,
  payload: SocketRequests[Event]['payload'],
): Promise<SocketRequests[Event]['result']> {
  const acknowledgement = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(cause => {
      throw createNetworkError(String(cause));
    })) as object;
  if (isRefusal(acknowledgement)) {
    throw new ApiError(acknowledgement.status, acknowledgement.error);
  }
  return acknowledgement;
}

function isRefusal(acknowledgement: object): acknowledgement is SocketRefusal {
  return 'error' in acknowledgement;
}
