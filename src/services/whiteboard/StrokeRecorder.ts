import { clampValue } from '../../utils/clampValue';
import type {
  DraftBatch,
  DraftStart,
  Stroke,
  StrokeStyle,
} from '../api/schema';
import { encodeSample } from './draft';
import { type Sample } from './geometry';
import { createStroke } from './strokes';

export const BATCH_INTERVAL_MS = 33;

const MAX_BATCH_INTERVAL_MS = 550;
const INTERVAL_DECAY_FACTOR = 0.8;

/** React Native has this monotonic clock, which its type declarations omit. */
declare const performance: { now: () => number };

interface Recording {
  style: StrokeStyle;
  samples: Sample[];
  startTimeMs: number;
}

/**
 * Collects the samples of the stroke being drawn, and sends them in batches. One batch is in flight
 * at a time, so a busy server gets larger batches and no backlog.
 */
export class StrokeRecorder {
  private recording: Recording | null = null;
  private pendingBatch: DraftBatch | null = null;
  private isSending = false;
  private intervalMs = BATCH_INTERVAL_MS;
  private lastSendTimeMs = -Infinity;
  private minRoundTripMs = Infinity;

  /** `sendBatch` must resolve when the batch is acknowledged or lost, and never reject. */
  constructor(
    private readonly sendBatch: (batch: DraftBatch) => Promise<unknown>,
  ) {}

  startStroke(start: DraftStart, sample: Sample): void {
    this.recording = {
      style: start.style,
      samples: [],
      startTimeMs: Date.now(),
    };
    this.pendingBatch = { start, deltas: [] };
    this.addSample(sample);
  }

  addSample(sample: Sample): void {
    if (!this.recording) {
      return;
    }
    const { samples } = this.recording;
    this.pendingBatch ??= { deltas: [] };
    this.pendingBatch.deltas.push(...encodeSample(sample, samples.at(-1)));
    samples.push(sample);
    void this.sendBatches();
  }

  /** Returns the whole stroke, which the caller sends in place of the last batch. */
  finishStroke(): Stroke | null {
    const { recording } = this;
    this.lastSendTimeMs = performance.now();
    this.recording = null;
    this.pendingBatch = null;
    return (
      recording &&
      createStroke(recording.style, recording.samples, recording.startTimeMs)
    );
  }

  cancelStroke(): void {
    this.recording = null;
    this.pendingBatch = { deltas: [] };
    void this.sendBatches();
  }

  private async sendBatches(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (this.pendingBatch) {
      const remainingMs =
        this.lastSendTimeMs + this.intervalMs - performance.now();
      await (remainingMs > 0
        ? new Promise<void>(resolve => setTimeout(resolve, remainingMs))
        : this.sendTimedBatch(this.pendingBatch));
    }
    this.isSending = false;
  }

  /**
   * What a round trip takes beyond the fastest one was spent in a queue. The interval grows by that
   * delay and decays gradually, so one fast acknowledgement does not refill a busy server's queue.
   */
  private async sendTimedBatch(batch: DraftBatch): Promise<void> {
    const sendTimeMs = performance.now();
    this.lastSendTimeMs = sendTimeMs;
    this.pendingBatch = null;
    await this.sendBatch(batch);
    const roundTripMs = performance.now() - sendTimeMs;
    this.minRoundTripMs = Math.min(this.minRoundTripMs, roundTripMs);
    const queueDelayMs = roundTripMs - this.minRoundTripMs;
    this.intervalMs = clampValue(
      Math.round(INTERVAL_DECAY_FACTOR * this.intervalMs + queueDelayMs),
      BATCH_INTERVAL_MS,
      MAX_BATCH_INTERVAL_MS,
    );
  }
}
