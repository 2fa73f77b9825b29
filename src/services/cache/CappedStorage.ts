import type { AsyncStorage } from '@react-native-async-storage/async-storage';

const INDEX_KEY = 'index';

interface Limits {
  maxEntryLength: number;
  maxTotalLength: number;
}

/** Android reads about 2 MB per entry, and a character takes up to three bytes. */
const DEFAULT_LIMITS: Limits = {
  maxEntryLength: 600_000,
  maxTotalLength: 25_000_000,
};

/** Storage that evicts the least recently written entries to stay within its limits. */
export class CappedStorage {
  /** The length of each entry, oldest first. */
  private readonly index: Promise<Map<string, number>>;
  private isDestroyed = false;

  constructor(
    private readonly storage: AsyncStorage,
    private readonly limits = DEFAULT_LIMITS,
  ) {
    this.index = storage
      .getItem(INDEX_KEY)
      .then(json => new Map(JSON.parse(json ?? '[]') as [string, number][]));
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (value.length > this.limits.maxEntryLength) {
      return this.removeItem(key);
    }
    const index = await this.index;
    if (this.isDestroyed) {
      return;
    }
    index.delete(key);
    index.set(key, value.length);
    const evictedKeys = this.evictOldestKeys(index);
    await Promise.all([
      this.storage.removeMany(evictedKeys),
      this.storage.setMany({
        [key]: value,
        [INDEX_KEY]: JSON.stringify([...index]),
      }),
    ]);
  }

  async removeItem(key: string): Promise<void> {
    (await this.index).delete(key);
    await this.storage.removeItem(key);
  }

  /** Deletes every entry and ignores later writes, such as those of responses still in flight. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    await this.storage.clear();
  }

  private evictOldestKeys(index: Map<string, number>): string[] {
    let totalLength = [...index.values()].reduce(
      (sum, length) => sum + length,
      0,
    );
    const evictedKeys = [];
    for (const [key, length] of index) {
      if (totalLength <= this.limits.maxTotalLength) {
        break;
      }
      index.delete(key);
      evictedKeys.push(key);
      totalLength -= length;
    }
    return evictedKeys;
  }
}
