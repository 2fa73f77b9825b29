import type { Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';

import type {
  DraftBatch,
  JoinResult,
  SavedWhiteboard,
  WhiteboardSummary,
} from '../api/schema';
import { sendSocketRequest } from '../socketRequests';
import { applyDraftBatch, type Draft } from './draft';
import {
  applyOperation,
  createWhiteboard,
  EMPTY_WHITEBOARD,
  type Operation,
} from './operations';
import { WhiteboardConnection } from './WhiteboardConnection';

const OPERATION_EVENTS: Operation['type'][] = [
  'stroke:add',
  'stroke:remove',
  'image:change',
  'page:add',
  'page:change',
  'lock:scroll',
];

interface ViewerJoin extends JoinResult {
  savedWhiteboard: SavedWhiteboard;
}

/** A read-only mirror of a session: its saved pages, then the operations that follow them. */
export class WhiteboardViewer extends WhiteboardConnection<ViewerJoin> {
  /** Separate from `store`, so that a batch of samples causes no React render. */
  readonly draftStore = createStore<{ draft: Draft | null }>(() => ({
    draft: null,
  }));
  protected readonly heartbeatIntervalMs = 60_000;

  constructor(
    socket: Socket,
    session: WhiteboardSummary,
    private readonly fetchSavedWhiteboard: () => Promise<SavedWhiteboard>,
  ) {
    super(socket, session, EMPTY_WHITEBOARD);
  }

  protected addListeners(): void {
    for (const event of OPERATION_EVENTS) {
      this.addDeferredListener(event, operation =>
        this.receiveOperation(operation),
      );
    }
    this.addDeferredListener('stroke:draw', batch => this.receiveDraft(batch));
    this.addDeferredListener('stroke:batch', ({ additions, draft }) => {
      additions.forEach(addition => this.receiveOperation(addition));
      if (draft) {
        this.receiveDraft(draft);
      }
    });
    this.addDeferredListener('poll:change', poll => this.receivePoll(poll));
  }

  protected async requestJoin(signal: AbortSignal): Promise<ViewerJoin> {
    const savedWhiteboard = await this.fetchSavedWhiteboard();
    if (signal.aborted) {
      throw new Error(`The join of session ${this.session.id} was aborted`);
    }
    const { sequence } = savedWhiteboard;
    const result = await sendSocketRequest(this.socket, 'session:join', {
      sessionId: this.session.id,
      sequence,
    });
    // The log drops operations some time after their save, so a slow load can miss both.
    const [firstOperation] = result.operations;
    const hasGap = firstOperation
      ? firstOperation.sequence > sequence + 1
      : false;
    return hasGap ? this.requestJoin(signal) : { ...result, savedWhiteboard };
  }

  protected applyJoin({ savedWhiteboard, operations }: ViewerJoin): void {
    this.draftStore.setState({ draft: null });
    this.store.setState({
      whiteboard: operations.reduce(
        applyOperation,
        createWhiteboard(savedWhiteboard),
      ),
      ownVotes: savedWhiteboard.ownVotes,
    });
  }

  protected checkServerSequence(sequence: number): void {
    if (this.isLive() && sequence > this.store.getState().whiteboard.sequence) {
      this.joinSession();
    }
  }

  private receiveDraft(batch: DraftBatch): void {
    this.draftStore.setState(({ draft }) => ({
      draft: applyDraftBatch(draft, batch),
    }));
  }

  private receiveOperation(operation: Operation): void {
    const { whiteboard } = this.store.getState();
    if (operation.sequence === whiteboard.sequence + 1) {
      this.store.setState({
        whiteboard: applyOperation(whiteboard, operation),
      });
      this.draftStore.setState({ draft: null });
    } else {
      this.checkServerSequence(operation.sequence);
    }
  }
}
