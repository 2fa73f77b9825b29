import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createOrderedStorage } from './orderedStorage';

it('keeps the later of two writes when the earlier one is slower', async () => {
  const database = createAsyncStorage('answers');
  const { setItem } = database;
  jest.spyOn(database, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(setImmediate);
    await setItem(key, value);
  });
  const storage = createOrderedStorage('answers');

  await Promise.all([
    storage.setItem('answer', '4'),
    storage.setItem('answer', '42'),
  ]);

  expect(await storage.getItem('answer')).toBe('42');
});

it('continues after a failed write', async () => {
  jest
    .spyOn(createAsyncStorage('answers'), 'setItem')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  const storage = createOrderedStorage('answers');

  await Promise.allSettled([
    storage.setItem('answer', '4'),
    storage.setItem('answer', '42'),
  ]);

  expect(await storage.getItem('answer')).toBe('42');
});
