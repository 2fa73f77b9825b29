import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import type { DraftBatch, JoinResult, WritableWhiteboard } from '../api/schema';
import { sendSocketRequest } from '../socketRequests';
import {
  applyOperation,
  createWhiteboard,
  type Operation,
  type Whiteboard,
} from './operations';
import { PageEditor } from './PageEditor';
import type { Edit } from './pageEdits';
import { StrokeRecorder } from './StrokeRecorder';
import { WhiteboardConnection } from './WhiteboardConnection';

/**
 * The teacher's side of a session. It applies each operation at once, and keeps it until the server
 * has saved it, so that it can send again whatever a disconnection or Redis has lost.
 */
export class WhiteboardWriter extends WhiteboardConnection {
  readonly writerId: string;
  readonly recorder = new StrokeRecorder(batch => this.sendDraftBatch(batch));
  readonly editor = new PageEditor(
    () => this.getWhiteboard(),
    edit => this.submitEdit(edit),
  );
  readonly unsavedStore = createStore<{ operations: Operation[] }>(() => ({
    operations: [],
  }));
  protected readonly heartbeatIntervalMs = 5_000;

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
      this.sendOperation(operation);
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
      await sendSocketRequest(this.socket, 'session:heartbeat', {});
    }
    return sequence;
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

  private sendOperation(operation: Operation): void {
    this.watchRequest(
      sendSocketRequest(this.socket, operation.type, operation),
    );
  }

  private async sendDraftBatch(batch: DraftBatch): Promise<void> {
    if (this.isLive()) {
      // A lost batch needs no retry: the finished stroke replaces the draft.
      await sendSocketRequest(this.socket, 'stroke:draw', batch).catch(
        () => undefined,
      );
    }
  }
}
