import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createDeferred } from '../../../test/deferred';
import { ApiError, createNetworkError } from '../api/ApiError';
import { SyncQueue } from './SyncQueue';

const sendEntry = jest.fn();
let stopQueue: () => void;

function startQueue() {
  stopQueue?.();
  const queue = new SyncQueue(createAsyncStorage('sync'), sendEntry);
  stopQueue = queue.start();
  return queue;
}

async function enqueueBody(
  queue: SyncQueue,
  key: string,
  body: string,
  sendDelayMs = 0,
) {
  await queue.enqueue(
    {
      key,
      membershipId: 'student',
      request: { method: 'put', url: '/', body },
      staleQueryKeys: [],
    },
    { sendDelayMs },
  );
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnect() {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

function listSentBodies() {
  return sendEntry.mock.calls.map(([entry]) => entry.request.body);
}

function buildError(status: number, code: string) {
  return new ApiError(status, { code, message: code, fieldErrors: [] });
}

beforeEach(() => {
  jest.useFakeTimers();
  sendEntry.mockReset();
});

afterEach(() => stopQueue());

it('deletes an acknowledged entry from storage', async () => {
  await enqueueBody(startQueue(), 'a', 'first');

  expect(await createAsyncStorage('sync').getAllKeys()).toEqual([]);
});

it('sends the entries of an earlier run in order', async () => {
  onlineManager.setOnline(false);
  const queue = startQueue();
  await enqueueBody(queue, 'b', 'first');
  await enqueueBody(queue, 'a', 'second');

  startQueue();
  await reconnect();

  expect(listSentBodies()).toEqual(['first', 'second']);
});

it('sends only the latest entry of a key', async () => {
  onlineManager.setOnline(false);
  const queue = startQueue();
  await enqueueBody(queue, 'a', 'old');
  await enqueueBody(queue, 'a', 'new');

  await reconnect();

  expect(listSentBodies()).toEqual(['new']);
});

it('sends an entry that replaced one in flight', async () => {
  const acknowledgement = createDeferred();
  sendEntry.mockReturnValueOnce(acknowledgement.promise);
  const queue = startQueue();
  await enqueueBody(queue, 'a', 'old');
  await enqueueBody(queue, 'a', 'new');

  acknowledgement.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentBodies()).toEqual(['old', 'new']);
});

it.each([
  createNetworkError('timeout'),
  buildError(503, 'unavailable'),
  buildError(401, 'unauthenticated'),
])('retries after $code', async error => {
  sendEntry.mockRejectedValueOnce(error);
  await enqueueBody(startQueue(), 'a', 'first');

  await jest.runOnlyPendingTimersAsync();

  expect(listSentBodies()).toEqual(['first', 'first']);
});

it('keeps a refused entry and continues with the next', async () => {
  sendEntry.mockRejectedValueOnce(buildError(403, 'forbidden'));
  const queue = startQueue();

  await enqueueBody(queue, 'a', 'refused');
  await enqueueBody(queue, 'b', 'accepted');

  expect(queue.store.getState().entries).toMatchObject([
    { key: 'a', errorCode: 'forbidden' },
  ]);
});

it('stores a delayed entry at once', async () => {
  await enqueueBody(startQueue(), 'a', 'h', 2_000);

  expect(await createAsyncStorage('sync').getAllKeys()).toEqual(['a']);
});

it('sends a burst of delayed entries as one request, without extending the delay', async () => {
  const queue = startQueue();
  await enqueueBody(queue, 'a', 'h', 2_000);
  await jest.advanceTimersByTimeAsync(1_500);
  await enqueueBody(queue, 'a', 'hy', 2_000);

  await jest.advanceTimersByTimeAsync(500);

  expect(listSentBodies()).toEqual(['hy']);
});
