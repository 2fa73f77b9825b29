import { clampValue } from '../../utils/clampValue';
import { getMonotonicTimeMs } from '../../utils/monotonicTime';
import type { DraftBatch, StrokeAddition, StrokeBatch } from '../api/schema';

export const BATCH_INTERVAL_MS = 33;

const MAX_BATCH_INTERVAL_MS = 750;
const INTERVAL_DECAY_FACTOR = 0.9;
const JITTER_TOLERANCE_MS = 10;
const MAX_ADDITION_COUNT = 20;

/**
 * Paces the pen's events. What is drawn while a batch is in flight joins the next one, so a busy
 * server gets larger batches and no backlog.
 */
export class StrokeBatcher {
  private pendingBatch: StrokeBatch = { additions: [], draft: null };
  private isSending = false;
  private intervalMs = BATCH_INTERVAL_MS;
  private lastSendTimeMs = -Infinity;
  private minRoundTripMs = Infinity;

  /** `sendBatch` must resolve when the batch is acknowledged or lost, and never reject. */
  constructor(
    private readonly sendBatch: (batch: StrokeBatch) => Promise<unknown>,
  ) {}

  /** Unsent samples are dropped if `draft` starts another stroke or cancels theirs. */
  enqueueDraft(draft: DraftBatch): void {
    const pendingDraft = this.pendingBatch.draft;
    if (pendingDraft && !draft.start && draft.deltas.length > 0) {
      pendingDraft.deltas.push(...draft.deltas);
    } else {
      this.pendingBatch.draft = draft;
    }
    void this.sendBatches();
  }

  /** `addition` has the whole stroke, so it replaces the unsent samples. */
  enqueueAddition(addition: StrokeAddition): void {
    const additions = [...this.pendingBatch.additions, addition];
    this.pendingBatch = { additions, draft: null };
    if (additions.length === MAX_ADDITION_COUNT) {
      void this.flushBatch();
    }
    void this.sendBatches();
  }

  /** Sends what is pending without waiting for the interval. */
  async flushBatch(): Promise<void> {
    if (this.hasPendingEvents()) {
      const batch = this.pendingBatch;
      this.pendingBatch = { additions: [], draft: null };
      await this.sendBatch(batch);
    }
  }

  private hasPendingEvents(): boolean {
    const { additions, draft } = this.pendingBatch;
    return additions.length > 0 || draft !== null;
  }

  private async sendBatches(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (this.hasPendingEvents()) {
      const remainingMs =
        this.lastSendTimeMs + this.intervalMs - getMonotonicTimeMs();
      if (remainingMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, remainingMs));
      } else {
        this.lastSendTimeMs = getMonotonicTimeMs();
        await this.flushBatch();
        this.adjustInterval(getMonotonicTimeMs() - this.lastSendTimeMs);
      }
    }
    this.isSending = false;
  }

  /**
   * What a round trip takes beyond the fastest one was spent in a queue. The interval grows by that
   * delay and decays gradually, so one fast acknowledgement does not refill a busy server's queue.
   */
  private adjustInterval(roundTripMs: number): void {
    this.minRoundTripMs = Math.min(this.minRoundTripMs, roundTripMs);
    const queueDelayMs = Math.max(
      0,
      roundTripMs - this.minRoundTripMs - JITTER_TOLERANCE_MS,
    );
    this.intervalMs = clampValue(
      Math.round(INTERVAL_DECAY_FACTOR * this.intervalMs + queueDelayMs),
      BATCH_INTERVAL_MS,
      MAX_BATCH_INTERVAL_MS,
    );
  }
}
