import type {
  DraftBatch,
  DraftStart,
  Stroke,
  StrokeStyle,
} from '../api/schema';
import { encodeSample } from './draft';
import { type Sample } from './geometry';
import { createStroke } from './strokes';

interface Recording {
  style: StrokeStyle;
  samples: Sample[];
  startTimeMs: number;
}

/** Collects the samples of the stroke being drawn, and reports each as a change to the draft. */
export class StrokeRecorder {
  private recording: Recording | null = null;

  constructor(private readonly onDraftChange: (draft: DraftBatch) => void) {}

  startStroke(start: DraftStart, sample: Sample): void {
    this.recording = {
      style: start.style,
      samples: [sample],
      startTimeMs: Date.now(),
    };
    this.onDraftChange({ start, deltas: encodeSample(sample) });
  }

  addSample(sample: Sample): void {
    if (this.recording) {
      const { samples } = this.recording;
      this.onDraftChange({ deltas: encodeSample(sample, samples.at(-1)) });
      samples.push(sample);
    }
  }

  finishStroke(): Stroke | null {
    const { recording } = this;
    this.recording = null;
    return (
      recording &&
      createStroke(recording.style, recording.samples, recording.startTimeMs)
    );
  }

  cancelStroke(): void {
    this.recording = null;
    this.onDraftChange({ deltas: [] });
  }
}
