import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import type {
  JoinResult,
  StrokeBatch,
  WritableWhiteboard,
} from '../api/schema';
import { sendSocketRequest } from '../socketRequests';
import {
  applyOperation,
  createWhiteboard,
  type Operation,
  type Whiteboard,
} from './operations';
import { PageEditor } from './PageEditor';
import type { Edit } from './pageEdits';
import { StrokeBatcher } from './StrokeBatcher';
import { StrokeRecorder } from './StrokeRecorder';
import { WhiteboardConnection } from './WhiteboardConnection';

/**
 * The teacher's side of a session. It applies each operation at once, and keeps it until the server
 * has saved it, so that it can send again whatever a disconnection or Redis has lost.
 */
export class WhiteboardWriter extends WhiteboardConnection {
  readonly writerId: string;
  readonly recorder = new StrokeRecorder(draft =>
    this.batcher.enqueueDraft(draft),
  );
  readonly editor = new PageEditor(
    () => this.getWhiteboard(),
    edit => this.submitEdit(edit),
  );
  readonly unsavedStore = createStore<{ operations: Operation[] }>(() => ({
    operations: [],
  }));
  protected readonly heartbeatIntervalMs = 5_000;
  private readonly batcher = new StrokeBatcher(batch => this.sendBatch(batch));

  constructor(socket: Socket, { writerId, whiteboard }: WritableWhiteboard) {
    super(socket, whiteboard.session, createWhiteboard(whiteboard));
    this.writerId = writerId;
  }

  getWhiteboard(): Whiteboard {
    return this.store.getState().whiteboard;
  }

  submitEdit(edit: Edit): void {
    const whiteboard = this.getWhiteboard();
    const operation = { ...edit, sequence: whiteboard.sequence + 1 };
    this.unsavedStore.setState(({ operations }) => ({
      operations: [...operations, operation],
    }));
    if (this.isLive()) {
      this.dispatchOperation(operation);
    }
    this.store.setState({ whiteboard: applyOperation(whiteboard, operation) });
  }

  finishStroke(): void {
    const stroke = this.recorder.finishStroke();
    if (stroke) {
      this.editor.addStroke(stroke);
    }
  }

  /** Resolves to the last sequence number once the server has handled every event sent so far. */
  async flushOperations(): Promise<number> {
    const { sequence } = this.getWhiteboard();
    if (this.isLive()) {
      void this.batcher.flushBatch();
      await sendSocketRequest(this.socket, 'session:heartbeat', {});
    }
    return sequence;
  }

  override close(): void {
    void this.batcher.flushBatch();
    super.close();
  }

  protected addListeners(): void {
    this.addDeferredListener('poll:results', poll => this.receivePoll(poll));
    this.addListener('presence:count', presence => {
      if (presence.sessionId === this.session.id) {
        this.store.setState({ presence });
      }
    });
    this.addListener('page:save', ({ sessionId, sequence }) => {
      if (sessionId === this.session.id) {
        this.unsavedStore.setState({
          operations: this.listOperationsAfter(sequence),
        });
      }
    });
  }

  protected requestJoin(): Promise<JoinResult> {
    return sendSocketRequest(this.socket, 'session:join', {
      sessionId: this.session.id,
      sequence: this.getWhiteboard().sequence,
      writerId: this.writerId,
    });
  }

  protected applyJoin({ sequence }: JoinResult): void {
    this.listOperationsAfter(sequence).forEach(operation =>
      this.sendOperation(operation),
    );
  }

  private listOperationsAfter(sequence: number): Operation[] {
    const { operations } = this.unsavedStore.getState();
    return operations.filter(operation => operation.sequence > sequence);
  }

  /** A single stroke waits for the next batch. Any other operation follows that batch at once. */
  private dispatchOperation(operation: Operation): void {
    if (operation.type === 'stroke:add' && operation.strokes.length === 1) {
      this.batcher.enqueueAddition(operation);
    } else {
      void this.batcher.flushBatch();
      this.sendOperation(operation);
    }
  }

  private sendOperation(operation: Operation): void {
    this.watchRequest(
      sendSocketRequest(this.socket, operation.type, operation),
    );
  }

  /** A lost draft needs no retry, and a join sends lost additions again. */
  private async sendBatch(batch: StrokeBatch): Promise<void> {
    if (this.isLive()) {
      const request = sendBatchRequest(this.socket, batch);
      if (batch.additions.length > 0) {
        this.watchRequest(request);
      }
      await Promise.allSettled([request]);
    }
  }
}

/** A batch of one event is sent as that event. */
function sendBatchRequest(socket: Socket, batch: StrokeBatch): Promise<object> {
  const { additions, draft } = batch;
  if (draft && additions.length === 0) {
    return sendSocketRequest(socket, 'stroke:draw', draft);
  }
  if (!draft && additions[0] && additions.length === 1) {
    return sendSocketRequest(socket, 'stroke:add', additions[0]);
  }
  return sendSocketRequest(socket, 'stroke:batch', batch);
}
