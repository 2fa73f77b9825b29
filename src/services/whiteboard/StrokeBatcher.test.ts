import { buildAddition } from '../../../test/builders/whiteboards';
import { applyDraftBatch } from './draft';
import { BATCH_INTERVAL_MS, StrokeBatcher } from './StrokeBatcher';
import { StrokeRecorder } from './StrokeRecorder';

const DRAFT_START = {
  pageIndex: 0,
  style: { tool: 'pen', color: '#000000', width: 6 },
} as const;

/** Returns a batcher that has just sent a batch, and the batches that it sends from then on. */
function createWaitingBatcher() {
  const batches = [];
  const batcher = new StrokeBatcher(async batch => batches.push(batch));
  batcher.enqueueDraft({ start: DRAFT_START, deltas: [1, 1, 50] });
  batches.length = 0;
  return { batcher, batches };
}

/** Draws until each of `roundTripsMs` has been used, and returns the interval after each. */
async function measureIntervalsMs(roundTripsMs: number[]) {
  const sendTimesMs: number[] = [];
  const batcher = new StrokeBatcher(() => {
    const roundTripMs = roundTripsMs[sendTimesMs.length];
    sendTimesMs.push(performance.now());
    return new Promise(resolve => setTimeout(resolve, roundTripMs));
  });
  while (sendTimesMs.length <= roundTripsMs.length) {
    batcher.enqueueDraft({ deltas: [1, 0, 0] });
    await jest.advanceTimersByTimeAsync(10);
  }
  return roundTripsMs.map(
    (_roundTripMs, index) => sendTimesMs[index + 1] - sendTimesMs[index],
  );
}

beforeEach(() => jest.useFakeTimers());

describe('batches', () => {
  it('sends the samples of one interval as one batch', async () => {
    const samples = [10, 14, 9].map(x => ({ x, y: 2 * x, pressure: 50 }));
    const drafts = [];
    const batcher = new StrokeBatcher(async ({ draft }) => drafts.push(draft));
    const recorder = new StrokeRecorder(draft => batcher.enqueueDraft(draft));

    recorder.startStroke(DRAFT_START, samples[0]);
    samples.slice(1).forEach(sample => recorder.addSample(sample));
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

    expect(drafts).toHaveLength(2);
    expect(drafts.reduce(applyDraftBatch, null).samples).toEqual(samples);
  });

  it('sends finished strokes together with the start of the next', async () => {
    const { batcher, batches } = createWaitingBatcher();
    const additions = [buildAddition(1), buildAddition(2)];
    const draft = { start: DRAFT_START, deltas: [5, 5, 50] };

    additions.forEach(addition => batcher.enqueueAddition(addition));
    batcher.enqueueDraft(draft);
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

    expect(batches).toEqual([{ additions, draft }]);
  });

  it('drops the unsent samples of a finished stroke', async () => {
    const { batcher, batches } = createWaitingBatcher();

    batcher.enqueueDraft({ deltas: [1, 1, 0] });
    batcher.enqueueAddition(buildAddition(1));
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

    expect(batches).toEqual([{ additions: [buildAddition(1)], draft: null }]);
  });

  it('replaces the unsent samples of a cancelled stroke', async () => {
    const { batcher, batches } = createWaitingBatcher();

    batcher.enqueueDraft({ deltas: [1, 1, 0] });
    batcher.enqueueDraft({ deltas: [] });
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

    expect(batches).toEqual([{ additions: [], draft: { deltas: [] } }]);
  });

  it("keeps a batch within the server's limit of 20 additions", async () => {
    const { batcher, batches } = createWaitingBatcher();

    for (let sequence = 1; sequence <= 21; sequence += 1) {
      batcher.enqueueAddition(buildAddition(sequence));
    }
    await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

    expect(batches.map(batch => batch.additions.length)).toEqual([20, 1]);
  });
});

describe('interval', () => {
  it('lasts until the previous batch is acknowledged', async () => {
    expect(await measureIntervalsMs([900])).toEqual([900]);
  });

  it('is 33 ms while round trips vary little', async () => {
    expect(await measureIntervalsMs([5, 15, 10])).toEqual([33, 33, 33]);
  });

  it('grows while acknowledgements are delayed', async () => {
    expect(await measureIntervalsMs([5, 115, 115])).toEqual([33, 130, 217]);
  });

  it('shrinks gradually once the delay ends', async () => {
    expect(await measureIntervalsMs([5, 415, 5])).toEqual([33, 430, 387]);
  });

  it('grows to at most 750 ms', async () => {
    expect(await measureIntervalsMs([5, 415, 415])).toEqual([33, 430, 750]);
  });
});
