import type { Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode, isRetryableError } from '../api/ApiError';
import type {
  JoinResult,
  PollDetail,
  PresenceCount,
  WhiteboardSummary,
} from '../api/schema';
import type { ServerEventPayloads } from '../socketEvents';
import { sendSocketRequest } from '../socketRequests';
import type { Whiteboard } from './operations';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8_000;

interface WhiteboardState {
  /** `failed` means that the server refused the session for a reason that `error` gives. */
  status: 'connecting' | 'live' | 'reconnecting' | 'ended' | 'failed';
  error: unknown;
  whiteboard: Whiteboard;
  openPoll: PollDetail | null;
  /** The option that this user chose, by poll id. */
  ownVotes: Partial<Record<string, number>>;
  presence: PresenceCount | null;
}

type Listener<Event extends keyof ServerEventPayloads> = (
  payload: ServerEventPayloads[Event],
) => void;

const connectionsBySocket = new WeakMap<Socket, WhiteboardConnection>();

export function getOpenConnection(
  socket: Socket,
): WhiteboardConnection | undefined {
  return connectionsBySocket.get(socket);
}

/** Keeps a socket joined to a session. Every kind of failure is repaired by joining again. */
export abstract class WhiteboardConnection<
  Joined extends JoinResult = JoinResult,
> {
  readonly store: StoreApi<WhiteboardState>;
  protected abstract readonly heartbeatIntervalMs: number;
  /** Aborted whenever the results of the pending requests become obsolete. */
  private requestController = new AbortController();
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private deferredListenerCalls: (() => void)[] = [];
  private readonly unsubscribeFunctions: (() => void)[] = [];
  private readonly revisionsByPollId = new Map<string, number>();

  constructor(
    protected readonly socket: Socket,
    readonly session: WhiteboardSummary,
    whiteboard: Whiteboard,
  ) {
    this.store = createStore<WhiteboardState>(() => ({
      status: 'connecting',
      error: null,
      whiteboard,
      openPoll: null,
      ownVotes: {},
      presence: null,
    }));
  }

  protected abstract addListeners(): void;
  protected abstract requestJoin(signal: AbortSignal): Promise<Joined>;
  protected abstract applyJoin(joined: Joined): void;
  protected checkServerSequence?(sequence: number): void;

  /** A socket is in one session at a time, so this closes the socket's previous connection. */
  open(): void {
    getOpenConnection(this.socket)?.close();
    connectionsBySocket.set(this.socket, this);
    this.addListener('connect', () => this.joinSession());
    this.addListener('disconnect', () => this.joinSession());
    for (const event of [
      'session:reset',
      'session:status',
      'session:end',
    ] as const) {
      this.addListener(
        event,
        ({ sessionId }) => sessionId === this.session.id && this.joinSession(),
      );
    }
    this.addListeners();
    this.joinSession();
  }

  close(): void {
    this.discardPendingWork();
    this.unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    if (getOpenConnection(this.socket) === this) {
      connectionsBySocket.delete(this.socket);
      this.socket.emit('session:leave', {});
    }
  }

  joinSession(): void {
    this.discardPendingWork();
    if (this.isLive()) {
      this.store.setState({ status: 'reconnecting' });
    }
    if (this.socket.connected) {
      this.watchRequest(
        this.requestJoin(this.requestController.signal),
        joined => this.completeJoin(joined),
      );
    }
  }

  receivePoll(poll: PollDetail): void {
    const isNewer = poll.revision > (this.revisionsByPollId.get(poll.id) ?? -1);
    if (isNewer && poll.sessionId === this.session.id) {
      this.revisionsByPollId.set(poll.id, poll.revision);
      if (poll.isOpen || poll.id === this.store.getState().openPoll?.id) {
        this.store.setState({ openPoll: poll.isOpen ? poll : null });
      }
    }
  }

  protected isLive(): boolean {
    return this.store.getState().status === 'live';
  }

  protected addListener<Event extends keyof ServerEventPayloads>(
    event: Event,
    listener: Listener<Event>,
  ): void {
    this.socket.on<string>(event, listener);
    this.unsubscribeFunctions.push(() =>
      this.socket.off<string>(event, listener),
    );
  }

  /** An event can overtake the join's acknowledgement, so `listener` gets it after the join. */
  protected addDeferredListener<Event extends keyof ServerEventPayloads>(
    event: Event,
    listener: Listener<Event>,
  ): void {
    this.addListener(event, payload => {
      if (this.isLive()) {
        listener(payload);
      } else {
        this.deferredListenerCalls.push(
          () => this.isLive() && listener(payload),
        );
      }
    });
  }

  /** Handles the outcome of `request`, unless another join has begun in the meantime. */
  protected watchRequest<Result>(
    request: Promise<Result>,
    onSuccess?: (result: Result) => void,
  ): void {
    const { signal } = this.requestController;
    request.then(
      result => !signal.aborted && onSuccess?.(result),
      error => !signal.aborted && this.handleFailure(error),
    );
  }

  private completeJoin(joined: Joined): void {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    this.applyJoin(joined);
    if (joined.openPoll) {
      this.revisionsByPollId.set(joined.openPoll.id, joined.openPoll.revision);
    }
    this.store.setState({
      status: 'live',
      error: null,
      openPoll: joined.openPoll,
    });
    this.scheduleHeartbeat();
    this.deferredListenerCalls
      .splice(0)
      .forEach(callListener => callListener());
  }

  private scheduleHeartbeat(): void {
    this.timer = setTimeout(() => {
      this.watchRequest(
        sendSocketRequest(this.socket, 'session:heartbeat', {}),
        ({ sequence }) => {
          this.scheduleHeartbeat();
          this.checkServerSequence?.(sequence);
        },
      );
    }, this.heartbeatIntervalMs);
  }

  private handleFailure(error: unknown): void {
    this.discardPendingWork();
    if (
      hasErrorCode(error, 'join_required') ||
      hasErrorCode(error, 'sequence_gap') ||
      isRetryableError(error)
    ) {
      this.store.setState({ status: 'reconnecting' });
      this.timer = setTimeout(() => this.joinSession(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      this.store.setState({
        status: hasErrorCode(error, 'session_ended') ? 'ended' : 'failed',
        error,
      });
    }
  }

  private discardPendingWork(): void {
    this.requestController.abort();
    this.requestController = new AbortController();
    this.deferredListenerCalls = [];
    clearTimeout(this.timer);
  }
}
