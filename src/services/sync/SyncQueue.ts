import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import {
  focusManager,
  onlineManager,
  type QueryKey,
} from '@tanstack/react-query';
import { createStore } from 'zustand';

import { ApiError, isRetryableError } from '../api/ApiError';
import type { ApiRequest } from '../api/operations';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SyncEntry {
  /** A later entry with the same key replaces this one and keeps its `order`. */
  key: string;
  order: number;
  membershipId: string;
  request: ApiRequest;
  /** The queries to invalidate once the server has acknowledged the request. */
  staleQueryKeys: QueryKey[];
  /** Set if the server refused the request. The entry then waits for the user's decision. */
  errorCode?: string;
}

interface EnqueueOptions {
  /** Pauses sending, so that a burst of entries with one key, such as keystrokes, is one request. */
  sendDelayMs?: number;
  /** Returns the body to send if the entry replaces a pending one. The default is the new body. */
  mergeBody?: (pendingBody: unknown) => unknown;
}

interface SyncState {
  entries: SyncEntry[];
}

/** Stores requests, sends them in order, and removes each only after its acknowledgement. */
export class SyncQueue {
  readonly store = createStore<SyncState>(() => ({ entries: [] }));
  /** Resolves when `store` holds the entries of earlier runs. */
  readonly restored: Promise<void>;
  private isRunning = false;
  private isSending = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private delayTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: AsyncStorage,
    private readonly sendEntry: (entry: SyncEntry) => Promise<void>,
  ) {
    this.restored = this.restoreEntries();
  }

  /** Starts sending, and returns the function that stops it. */
  start(): () => void {
    this.isRunning = true;
    // Timers are suspended in the background, so a delayed entry is sent when focus is lost.
    const unsubscribeFunctions = [onlineManager, focusManager].map(manager =>
      manager.subscribe(() => this.sendWithoutDelay()),
    );
    void this.sendPendingEntries();
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      this.cancelDelay();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }

  /** Resolves when the entry is stored on the device. */
  async enqueue(
    entry: Omit<SyncEntry, 'order'>,
    { sendDelayMs = 0, mergeBody }: EnqueueOptions = {},
  ): Promise<void> {
    await this.restored;
    this.delaySending(sendDelayMs);
    const pending = this.findEntry(entry.key);
    const order = pending?.order ?? (this.entries.at(-1)?.order ?? 0) + 1;
    const request =
      pending && mergeBody
        ? { ...entry.request, body: mergeBody(pending.request.body) }
        : entry.request;
    try {
      await this.writeEntry({ ...entry, order, request });
    } finally {
      void this.sendPendingEntries();
    }
  }

  async retryRefusedEntries(): Promise<void> {
    await Promise.all(
      this.refusedEntries.map(entry =>
        this.enqueue({ ...entry, errorCode: undefined }),
      ),
    );
  }

  async discardRefusedEntries(): Promise<void> {
    await Promise.all(
      this.refusedEntries.map(entry => this.removeEntry(entry)),
    );
  }

  private get entries(): SyncEntry[] {
    return this.store.getState().entries;
  }

  private get refusedEntries(): SyncEntry[] {
    return this.entries.filter(entry => entry.errorCode);
  }

  private findEntry(key: string): SyncEntry | undefined {
    return this.entries.find(entry => entry.key === key);
  }

  private async restoreEntries(): Promise<void> {
    const stored = await this.storage.getMany(await this.storage.getAllKeys());
    this.setEntries(
      Object.values(stored).flatMap(json =>
        json ? [JSON.parse(json) as SyncEntry] : [],
      ),
    );
  }

  private async sendPendingEntries(): Promise<void> {
    await this.restored;
    const entry = this.entries.find(({ errorCode }) => !errorCode);
    if (
      !entry ||
      this.isSending ||
      this.delayTimer !== undefined ||
      !this.isRunning ||
      !onlineManager.isOnline()
    ) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isSending = true;
    try {
      await this.deliverEntry(entry);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      void this.sendPendingEntries();
    } catch {
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  /** Rejects if `entry` must be sent again. After a 401 that happens at the next sign-in. */
  private async deliverEntry(entry: SyncEntry): Promise<void> {
    let errorCode: string | undefined;
    try {
      await this.sendEntry(entry);
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        isRetryableError(error) ||
        error.status === 401
      ) {
        throw error;
      }
      errorCode = error.code;
    }
    // A stopped queue's storage may already belong to the next session's queue.
    const isStillCurrent =
      this.isRunning && this.findEntry(entry.key) === entry;
    if (isStillCurrent) {
      await (errorCode
        ? this.writeEntry({ ...entry, errorCode })
        : this.removeEntry(entry));
    }
  }

  /** A running delay is not extended, so continuous typing is still sent regularly. */
  private delaySending(delayMs: number): void {
    if (delayMs === 0) {
      this.cancelDelay();
      return;
    }
    this.delayTimer ??= setTimeout(() => this.sendWithoutDelay(), delayMs);
  }

  private cancelDelay(): void {
    clearTimeout(this.delayTimer);
    this.delayTimer = undefined;
  }

  private sendWithoutDelay(): void {
    this.cancelDelay();
    void this.sendPendingEntries();
  }

  private scheduleRetry(): void {
    // Jitter keeps a class of tablets from retrying in the same instant.
    const delayMs = this.retryDelayMs * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(() => void this.sendPendingEntries(), delayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private writeEntry(entry: SyncEntry): Promise<void> {
    this.setEntries([
      ...this.entries.filter(({ key }) => key !== entry.key),
      entry,
    ]);
    return this.storage.setItem(entry.key, JSON.stringify(entry));
  }

  private removeEntry(entry: SyncEntry): Promise<void> {
    this.setEntries(this.entries.filter(({ key }) => key !== entry.key));
    return this.storage.removeItem(entry.key);
  }

  private setEntries(entries: SyncEntry[]): void {
    this.store.setState({
      entries: entries.sort((first, second) => first.order - second.order),
    });
  }
}
