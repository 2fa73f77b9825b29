import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode, isRetryableError } from '../api/ApiError';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 5_000;

export interface VersionedRecord {
  version: number;
  lastSaveId: string | null;
}

export type AutosaveStatus = 'saved' | 'pending' | 'failed' | 'conflict';

export interface AutosaveState<Draft, Saved> {
  draft: Draft;
  /** The record that `draft` is based on, or null before its first save. */
  saved: Saved | null;
  status: AutosaveStatus;
  error: unknown;
  /** Counts the times that `draft` was replaced. Uncontrolled inputs use it as their key. */
  resetCount: number;
}

export interface AutosaveOptions<Draft, Saved> {
  saved: Saved | null;
  createDraft: (saved: Saved | null) => Draft;
  saveDraft: (
    draft: Draft,
    stamp: { version: number; saveId: string },
  ) => Promise<Saved>;
  fetchSaved: () => Promise<Saved>;
}

/** Saves a draft shortly after each edit, one request at a time, without overwriting others. */
export class Autosave<Draft, Saved extends VersionedRecord> {
  readonly store: StoreApi<AutosaveState<Draft, Saved>>;
  private readonly sentSaveIds = new Set<string | null>();
  private lastSave: Promise<void> = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;
  private isRunning = false;

  constructor(private readonly options: AutosaveOptions<Draft, Saved>) {
    const { saved, createDraft } = options;
    this.store = createStore<AutosaveState<Draft, Saved>>(() => ({
      draft: createDraft(saved),
      saved,
      status: 'saved',
      error: null,
      resetCount: 0,
    }));
  }

  /** Enables delayed saves, and returns the function that cancels them. */
  start(): () => void {
    this.isRunning = true;
    return () => {
      this.isRunning = false;
      clearTimeout(this.timer);
    };
  }

  updateDraft(update: (draft: Draft) => Draft): void {
    this.store.setState(({ draft }) => ({
      draft: update(draft),
      status: 'pending',
    }));
    this.scheduleSave(SAVE_DELAY_MS);
  }

  /** Saves without delay. Resolves to the state after the attempt. */
  async flush(): Promise<AutosaveState<Draft, Saved>> {
    clearTimeout(this.timer);
    this.lastSave = this.lastSave.then(() => this.saveChanges());
    await this.lastSave;
    return this.store.getState();
  }

  /** Shows `latest` if it is newer and no edit would be lost. */
  receiveSaved(latest: Saved): void {
    const { status, saved } = this.store.getState();
    if (latest.version === saved?.version) {
      this.store.setState({ saved: latest });
    } else if (status === 'saved' && latest.version > (saved?.version ?? 0)) {
      this.resetDraft(latest);
    }
  }

  async resolveConflict(versionToKeep: 'local' | 'remote'): Promise<void> {
    const latest = await this.options.fetchSaved();
    if (versionToKeep === 'remote') {
      this.resetDraft(latest);
    } else {
      this.store.setState({ saved: latest, status: 'pending' });
      await this.flush();
    }
  }

  private resetDraft(saved: Saved): void {
    this.store.setState(({ resetCount }) => ({
      draft: this.options.createDraft(saved),
      saved,
      status: 'saved',
      error: null,
      resetCount: resetCount + 1,
    }));
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning) {
      this.timer = setTimeout(() => void this.flush(), delayMs);
    }
  }

  private async saveChanges(): Promise<void> {
    if (this.store.getState().status === 'saved') {
      return;
    }
    try {
      await this.sendDraft();
    } catch (error) {
      this.store.setState({
        status: hasErrorCode(error, 'stale_version') ? 'conflict' : 'failed',
        error,
      });
      if (isRetryableError(error)) {
        this.scheduleSave(RETRY_DELAY_MS);
      }
    }
  }

  private async sendDraft(): Promise<void> {
    const { draft, saved: base } = this.store.getState();
    const stamp = { version: base?.version ?? 0, saveId: generateUuid() };
    this.sentSaveIds.add(stamp.saveId);
    try {
      const saved = await this.options.saveDraft(draft, stamp);
      this.store.setState(state => ({
        saved,
        status: state.draft === draft ? 'saved' : 'pending',
        error: null,
      }));
    } catch (error) {
      const latest = hasErrorCode(error, 'stale_version')
        ? await this.options.fetchSaved()
        : null;
      if (!latest || !this.sentSaveIds.has(latest.lastSaveId)) {
        throw error;
      }
      // The newer version is this device's own earlier save, whose response was lost.
      this.store.setState({ saved: latest });
      await this.sendDraft();
    }
  }
}
