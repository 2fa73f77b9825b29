import { applyDraftBatch } from './draft';
import { BATCH_INTERVAL_MS, StrokeRecorder } from './StrokeRecorder';

const DRAFT_START = {
  pageIndex: 0,
  style: { tool: 'pen', color: '#000000', width: 6 },
} as const;

/** Draws until each of `roundTripsMs` has been used, and returns the interval after each. */
async function measureIntervalsMs(roundTripsMs: number[]) {
  const sendTimesMs: number[] = [];
  const recorder = new StrokeRecorder(() => {
    const roundTripMs = roundTripsMs[sendTimesMs.length];
    sendTimesMs.push(performance.now());
    return new Promise(resolve => setTimeout(resolve, roundTripMs));
  });
  recorder.startStroke(DRAFT_START, { x: 0, y: 0, pressure: 50 });
  for (let x = 1; sendTimesMs.length <= roundTripsMs.length; x += 1) {
    await jest.advanceTimersByTimeAsync(10);
    recorder.addSample({ x, y: 0, pressure: 50 });
  }
  return roundTripsMs.map(
    (_roundTripMs, index) => sendTimesMs[index + 1] - sendTimesMs[index],
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the samples of one interval as one batch', async () => {
  const samples = [10, 14, 9].map(x => ({ x, y: 2 * x, pressure: 50 }));
  const batches = [];
  const recorder = new StrokeRecorder(async batch => batches.push(batch));

  recorder.startStroke(DRAFT_START, samples[0]);
  samples.slice(1).forEach(sample => recorder.addSample(sample));
  await jest.advanceTimersByTimeAsync(BATCH_INTERVAL_MS);

  expect(batches).toHaveLength(2);
  expect(batches.reduce(applyDraftBatch, null).samples).toEqual(samples);
});

it('sends no second batch while the first is unacknowledged', async () => {
  expect(await measureIntervalsMs([900])).toEqual([900]);
});

it('sends a batch every 33 ms to an idle server', async () => {
  expect(await measureIntervalsMs([5, 5, 5])).toEqual([33, 33, 33]);
});

it('lengthens the interval while acknowledgements are delayed', async () => {
  expect(await measureIntervalsMs([5, 105, 105])).toEqual([33, 126, 201]);
});

it('shortens the interval gradually once the delay ends', async () => {
  expect(await measureIntervalsMs([5, 405, 5, 5])).toEqual([33, 426, 341, 273]);
});

it('limits the interval to 550 ms', async () => {
  expect(await measureIntervalsMs([5, 405, 405])).toEqual([33, 426, 550]);
});
