import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

/**
 * Opens a database whose operations run in the order of their calls. The native modules run each
 * on a thread pool, where an earlier write could finish last and restore an old answer.
 */
export function createOrderedStorage(databaseName: string): AsyncStorage {
  const storage = createAsyncStorage(databaseName);
  const mutex = new Mutex();
  return {
    getItem: key => mutex.runExclusive(() => storage.getItem(key)),
    getMany: keys => mutex.runExclusive(() => storage.getMany(keys)),
    getAllKeys: () => mutex.runExclusive(() => storage.getAllKeys()),
    setItem: (key, value) =>
      mutex.runExclusive(() => storage.setItem(key, value)),
    setMany: entries => mutex.runExclusive(() => storage.setMany(entries)),
    removeItem: key => mutex.runExclusive(() => storage.removeItem(key)),
    removeMany: keys => mutex.runExclusive(() => storage.removeMany(keys)),
    clear: () => mutex.runExclusive(() => storage.clear()),
  };
}
