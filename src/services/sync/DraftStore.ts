import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

/** What `Autosave` stores. */
export interface StoredDraft<Draft, Saved> {
  draft: Draft;
  /** The record that `draft` is based on, or null before its first save. */
  saved: Saved | null;
  /** Sent with every attempt to save `draft`, so that a save whose response was lost is known. */
  saveId: string;
}

type DraftsByKey = Partial<Record<string, object>>;

/** Keeps the edits that the server has not acknowledged, so that they survive a restart. */
export class DraftStore {
  readonly store = createStore<DraftsByKey>(() => ({}));
  private readonly restored: Promise<void>;

  constructor(
    private readonly storage: AsyncStorage,
    private readonly onError: (error: unknown) => void,
  ) {
    this.restored = this.restoreDrafts().catch(onError);
  }

  async readDraft(key: string): Promise<object | undefined> {
    await this.restored;
    return this.store.getState()[key];
  }

  writeDraft(key: string, draft: object): void {
    this.store.setState({ [key]: draft });
    this.storage.setItem(key, JSON.stringify(draft)).catch(this.onError);
  }

  removeDraft(key: string): void {
    this.store.setState(({ [key]: _removed, ...others }) => others, true);
    this.storage.removeItem(key).catch(this.onError);
  }

  private async restoreDrafts(): Promise<void> {
    const stored = await this.storage.getMany(await this.storage.getAllKeys());
    for (const [key, json] of Object.entries(stored)) {
      if (json) {
        this.store.setState({ [key]: JSON.parse(json) as object });
      }
    }
  }
}
