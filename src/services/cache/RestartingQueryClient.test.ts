import { QueryObserver } from '@tanstack/react-query';

import { RestartingQueryClient } from './RestartingQueryClient';

const queryKey = ['plans'];

/** Observes a query whose first request never ends, and whose later ones return `current`. */
function startFirstFetch() {
  const client = new RestartingQueryClient();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(jest.fn()))
    .mockResolvedValue('current');
  const observer = new QueryObserver(client, { queryKey, queryFn });
  observer.subscribe(jest.fn());
  return { client, observer, queryFn };
}

it('restarts the first fetch of an invalidated query', async () => {
  const { client, observer } = startFirstFetch();

  await client.invalidateQueries({ queryKey });

  expect(observer.getCurrentResult().data).toBe('current');
});

it.each([
  ['another key', { queryKey: ['classes'] }],
  ['a predicate that excludes it', { predicate: () => false }],
  ['no refetch', { queryKey, refetchType: 'none' }],
])('keeps a first fetch on an invalidation with %s', async (_, filters) => {
  const { client, observer, queryFn } = startFirstFetch();

  await client.invalidateQueries(filters);

  expect(observer.getCurrentResult().isFetching).toBe(true);
  expect(queryFn).toHaveBeenCalledTimes(1);
});
