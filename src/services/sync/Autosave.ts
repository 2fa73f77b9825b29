import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode, isRetryableError } from '../api/ApiError';
import type { DraftStore, StoredDraft } from './DraftStore';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 5_000;

export interface VersionedRecord {
  version: number;
  lastSaveId: string | null;
}

/** `retrying` follows a retryable error, and `failed` a save that the server refused. */
export type AutosaveStatus =
  'saved' | 'pending' | 'retrying' | 'failed' | 'conflict';

export interface AutosaveState<Draft, Saved> extends StoredDraft<Draft, Saved> {
  status: AutosaveStatus;
  error: unknown;
  /** Counts the times that `draft` was replaced. Uncontrolled inputs use it as their key. */
  resetCount: number;
}

export interface AutosaveOptions<Draft, Saved> {
  /** The key under which the unsaved draft is stored as JSON, such as `plan:<id>`. */
  draftKey: string;
  saved: Saved | null;
  createDraft: (saved: Saved | null) => Draft;
  saveDraft: (
    draft: Draft,
    stamp: { version: number; saveId: string },
  ) => Promise<Saved>;
  fetchSaved: () => Promise<Saved>;
}

/** Whether saving cannot succeed until the user acts. */
export function isRefusedStatus(status: AutosaveStatus): boolean {
  return status === 'failed' || status === 'conflict';
}

function getFailureStatus(error: unknown): AutosaveStatus {
  if (hasErrorCode(error, 'stale_version')) {
    return 'conflict';
  }
  return isRetryableError(error) ? 'retrying' : 'failed';
}

/** Saves a draft shortly after each edit, one request at a time, without overwriting others. */
export class Autosave<Draft, Saved extends VersionedRecord> {
  readonly store: StoreApi<AutosaveState<Draft, Saved>>;
  private readonly saveMutex = new Mutex();
  private timer?: ReturnType<typeof setTimeout>;
  private isRunning = false;

  constructor(
    private readonly options: AutosaveOptions<Draft, Saved>,
    private readonly drafts: DraftStore,
  ) {
    const { saved, createDraft } = options;
    this.store = createStore<AutosaveState<Draft, Saved>>(() => ({
      draft: createDraft(saved),
      saved,
      saveId: generateUuid(),
      status: 'saved',
      error: null,
      resetCount: 0,
    }));
  }

  /** Resumes the stored draft and enables delayed saves. Returns the function that stops them. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribe = this.store.subscribe((state, previousState) =>
      this.storeDraft(state, previousState.status),
    );
    void this.restoreDraft();
    return () => {
      unsubscribe();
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
    await this.saveMutex.runExclusive(() => this.saveChanges());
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

  discardChanges(): void {
    this.resetDraft(this.store.getState().saved);
  }

  private storeDraft(
    { draft, saved, saveId, status }: AutosaveState<Draft, Saved>,
    previousStatus: AutosaveStatus,
  ): void {
    if (status !== 'saved') {
      this.drafts.writeDraft(this.options.draftKey, { draft, saved, saveId });
    } else if (previousStatus !== 'saved') {
      this.drafts.removeDraft(this.options.draftKey);
    }
  }

  private async restoreDraft(): Promise<void> {
    const stored = await this.drafts.readDraft(this.options.draftKey);
    const { status, resetCount } = this.store.getState();
    if (stored && status === 'saved') {
      this.store.setState({
        ...(stored as StoredDraft<Draft, Saved>),
        status: 'pending',
        resetCount: resetCount + 1,
      });
      this.scheduleSave(0);
    }
  }

  private resetDraft(saved: Saved | null): void {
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
      const status = getFailureStatus(error);
      this.store.setState({ status, error });
      if (status === 'retrying') {
        this.scheduleSave(RETRY_DELAY_MS);
      }
    }
  }

  private async sendDraft(): Promise<void> {
    const { draft, saved: base, saveId } = this.store.getState();
    const stamp = { version: base?.version ?? 0, saveId };
    try {
      const saved = await this.options.saveDraft(draft, stamp);
      this.store.setState(state => ({
        saved,
        saveId: generateUuid(),
        status: state.draft === draft ? 'saved' : 'pending',
        error: null,
      }));
    } catch (error) {
      const latest = hasErrorCode(error, 'stale_version')
        ? await this.options.fetchSaved()
        : null;
      if (latest?.lastSaveId !== saveId) {
        throw error;
      }
      // The newer version is this device's own earlier save, whose response was lost.
      this.store.setState({ saved: latest });
      await this.sendDraft();
    }
  }
}
