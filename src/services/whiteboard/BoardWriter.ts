import type { Socket } from 'socket.io-client';

import type { DraftBatch, JoinResult, WritableBoard } from '../api/schema';
import { sendSocketRequest } from '../socketRequests';
import {
  applyOperation,
  type Board,
  createBoard,
  type Operation,
} from './board';
import { BoardConnection } from './BoardConnection';
import { PageEditor } from './PageEditor';
import type { Edit } from './pageEdits';
import { StrokeRecorder } from './StrokeRecorder';

/**
 * The teacher's side of a session. It applies each operation at once, and keeps it until the server
 * has saved it, so that it can send again whatever a disconnection or Redis has lost.
 */
export class BoardWriter extends BoardConnection {
  readonly writerId: string;
  readonly recorder = new StrokeRecorder(batch => this.sendDraftBatch(batch));
  readonly editor = new PageEditor(
    () => this.getBoard(),
    edit => this.submitEdit(edit),
  );
  protected readonly heartbeatIntervalMs = 5_000;
  private unsavedOperations: Operation[] = [];

  constructor(socket: Socket, { writerId, board }: WritableBoard) {
    super(socket, board.session, createBoard(board));
    this.writerId = writerId;
  }

  getBoard(): Board {
    return this.store.getState().board;
  }

  submitEdit(edit: Edit): void {
    const board = this.getBoard();
    const operation = { ...edit, sequence: board.sequence + 1 };
    this.unsavedOperations.push(operation);
    if (this.isLive()) {
      this.sendOperation(operation);
    }
    this.store.setState({ board: applyOperation(board, operation) });
  }

  finishStroke(): void {
    const stroke = this.recorder.finishStroke();
    if (stroke) {
      this.editor.addStroke(stroke);
    }
  }

  /** Resolves to the last sequence number once the server has handled every event sent so far. */
  async flushOperations(): Promise<number> {
    const { sequence } = this.getBoard();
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
        this.unsavedOperations = this.listOperationsAfter(sequence);
      }
    });
  }

  protected requestJoin(): Promise<JoinResult> {
    return sendSocketRequest(this.socket, 'session:join', {
      sessionId: this.session.id,
      sequence: this.getBoard().sequence,
      writerId: this.writerId,
    });
  }

  protected applyJoin({ sequence }: JoinResult): void {
    this.listOperationsAfter(sequence).forEach(operation =>
      this.sendOperation(operation),
    );
  }

  private listOperationsAfter(sequence: number): Operation[] {
    return this.unsavedOperations.filter(
      operation => operation.sequence > sequence,
    );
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
