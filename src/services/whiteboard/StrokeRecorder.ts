import type {
  DraftBatch,
  DraftStart,
  Stroke,
  StrokeStyle,
} from '../api/schema';
import { encodeSample } from './draft';
import type { Sample } from './geometry';
import { createStroke } from './strokes';

export const BATCH_INTERVAL_MS = 33;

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
  private unsentBatch: DraftBatch | null = null;
  private isSending = false;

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
    this.unsentBatch = { start, deltas: [] };
    this.addSample(sample);
  }

  addSample(sample: Sample): void {
    if (!this.recording) {
      return;
    }
    const { samples } = this.recording;
    this.unsentBatch ??= { deltas: [] };
    this.unsentBatch.deltas.push(...encodeSample(sample, samples.at(-1)));
    samples.push(sample);
    void this.sendBatches();
  }

  /** Returns the whole stroke, which makes its unsent samples unnecessary. */
  finishStroke(): Stroke | null {
    const { recording } = this;
    this.recording = null;
    this.unsentBatch = null;
    return (
      recording &&
      createStroke(recording.style, recording.samples, recording.startTimeMs)
    );
  }

  cancelStroke(): void {
    this.recording = null;
    this.unsentBatch = { deltas: [] };
    void this.sendBatches();
  }

  private async sendBatches(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    while (this.unsentBatch) {
      const batch = this.unsentBatch;
      this.unsentBatch = null;
      const interval = new Promise<void>(resolve =>
        setTimeout(resolve, BATCH_INTERVAL_MS),
      );
      await Promise.all([this.sendBatch(batch), interval]);
    }
    this.isSending = false;
  }
}
