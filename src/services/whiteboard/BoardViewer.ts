import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import type { JoinResult, SavedBoard, WhiteboardSummary } from '../api/schema';
import { sendSocketRequest } from '../socketRequests';
import {
  applyOperation,
  createBoard,
  EMPTY_BOARD,
  type Operation,
} from './board';
import { BoardConnection } from './BoardConnection';
import { applyDraftBatch, type Draft } from './draft';

const OPERATION_EVENTS: Operation['type'][] = [
  'stroke:add',
  'stroke:remove',
  'image:change',
  'page:add',
  'page:change',
  'lock:scroll',
];

interface ViewerJoin extends JoinResult {
  savedBoard: SavedBoard;
}

/** A read-only mirror of a session: its saved pages, then the operations that follow them. */
export class BoardViewer extends BoardConnection<ViewerJoin> {
  /** Separate from `store`, so that a batch of samples causes no React render. */
  readonly draftStore = createStore<{ draft: Draft | null }>(() => ({
    draft: null,
  }));
  protected readonly heartbeatIntervalMs = 30_000;

  constructor(
    socket: Socket,
    session: WhiteboardSummary,
    private readonly fetchSavedBoard: () => Promise<SavedBoard>,
  ) {
    super(socket, session, EMPTY_BOARD);
  }

  protected addListeners(): void {
    for (const event of OPERATION_EVENTS) {
      this.addDeferredListener(event, operation =>
        this.receiveOperation(operation),
      );
    }
    this.addDeferredListener('stroke:draw', batch =>
      this.draftStore.setState(({ draft }) => ({
        draft: applyDraftBatch(draft, batch),
      })),
    );
    this.addDeferredListener('poll:change', poll => this.receivePoll(poll));
  }

  protected async requestJoin(signal: AbortSignal): Promise<ViewerJoin> {
    const savedBoard = await this.fetchSavedBoard();
    if (signal.aborted) {
      throw new Error(`The join of session ${this.session.id} was aborted`);
    }
    const { sequence } = savedBoard;
    const result = await sendSocketRequest(this.socket, 'session:join', {
      sessionId: this.session.id,
      sequence,
    });
    // The log drops operations some time after their save, so a slow load can miss both.
    const [firstOperation] = result.operations;
    const hasGap = firstOperation
      ? firstOperation.sequence > sequence + 1
      : false;
    return hasGap ? this.requestJoin(signal) : { ...result, savedBoard };
  }

  protected applyJoin({ savedBoard, operations }: ViewerJoin): void {
    this.draftStore.setState({ draft: null });
    this.store.setState({
      board: operations.reduce(applyOperation, createBoard(savedBoard)),
      ownVotes: savedBoard.ownVotes,
    });
  }

  protected checkServerSequence(sequence: number): void {
    if (sequence > this.store.getState().board.sequence) {
      this.joinSession();
    }
  }

  private receiveOperation(operation: Operation): void {
    const { board } = this.store.getState();
    if (operation.sequence === board.sequence + 1) {
      this.store.setState({ board: applyOperation(board, operation) });
      this.draftStore.setState({ draft: null });
    } else {
      this.checkServerSequence(operation.sequence);
    }
  }
}
