import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { CappedStorage } from './CappedStorage';

function openStorage() {
  return new CappedStorage(createAsyncStorage('cache'), {
    maxEntryLength: 6,
    maxTotalLength: 10,
  });
}

it('evicts the oldest entry, also after a restart', async () => {
  await openStorage().setItem('old', '123456');
  const storage = openStorage();

  await storage.setItem('new', '123456');

  expect([await storage.getItem('old'), await storage.getItem('new')]).toEqual([
    null,
    '123456',
  ]);
});

it('drops the previous value when the new one exceeds the entry limit', async () => {
  const storage = openStorage();
  await storage.setItem('key', '1');

  await storage.setItem('key', '1234567');

  expect(await storage.getItem('key')).toBeNull();
});

it('ignores a write that arrives after it was destroyed', async () => {
  const storage = openStorage();

  await Promise.all([storage.setItem('key', '1'), storage.destroy()]);

  expect(await createAsyncStorage('cache').getAllKeys()).toEqual([]);
});
