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

it('restarts a refetch that was invalidated while its query was disabled', async () => {
  const { client, observer, queryFn } = startFirstFetch();
  client.setQueryData(queryKey, 'previous');
  observer.setOptions({ queryKey, queryFn, enabled: false });
  await client.invalidateQueries({ queryKey });

  observer.setOptions({ queryKey, queryFn });

  expect(queryFn).toHaveBeenCalledTimes(2);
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
