import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';

import { hasErrorCode } from '../api/ApiError';
import type { WhiteboardSummary } from '../api/schema';
import { isRepeatedAddition, type Operation } from './operations';
import type { WhiteboardWriter } from './WhiteboardWriter';

function buildKey(session: WhiteboardSummary, operation: Operation): string {
  return `${session.classId}:${session.id}:${operation.sequence}`;
}

/**
 * Stores a writer's unsaved operations while it is disconnected or the app is in the background,
 * so that they survive a restart. Each is an entry of its own, since Android limits one to 2 MB.
 */
export class OperationBackup {
  private writer: WhiteboardWriter | undefined;
  private storedKeys = new Set<string>();

  constructor(
    private readonly storage: AsyncStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Starts following the app's focus, and returns the function that stops it. */
  start(): () => void {
    return focusManager.subscribe(() => this.updateStorage());
  }

  /** Returns the id of a session of `classId` that has stored operations. */
  async findSessionId(classId: string): Promise<string | null> {
    const [key] = await this.listKeys(classId);
    return key?.split(':')[1] ?? null;
  }

  /** Submits the stored operations of its session to `writer`, which must not be open yet. */
  async attachWriter(writer: WhiteboardWriter): Promise<void> {
    const keys = await this.listKeys(writer.session.classId, writer.session.id);
    const operations = await this.readOperations(keys);
    // `writer` gives them new sequence numbers, under which they are stored again.
    await this.removeKeys(keys);
    this.writer = writer;
    this.storedKeys = new Set();
    writer.store.subscribe(() => this.updateStorage());
    writer.unsavedStore.subscribe(() => this.updateStorage());
    for (const operation of operations) {
      if (!isRepeatedAddition(writer.getWhiteboard(), operation)) {
        writer.submitEdit(operation);
      }
    }
  }

  /** Without `sessionId`, discards the operations of every session of `classId`. */
  async discardOperations(classId: string, sessionId?: string): Promise<void> {
    await this.removeKeys(await this.listKeys(classId, sessionId));
  }

  private async listKeys(classId: string, sessionId = ''): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(`${classId}:${sessionId}`));
  }

  private async removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => this.storage.removeItem(key)));
  }

  /** Reads key by key, since `getMany` can exceed SQLite's limit on bound parameters. */
  private async readOperations(keys: string[]): Promise<Operation[]> {
    const values = await Promise.all(
      keys.map(key => this.storage.getItem(key)),
    );
    return values
      .flatMap(json => (json ? [JSON.parse(json) as Operation] : []))
      .sort((first, second) => first.sequence - second.sequence);
  }

  private updateStorage(): void {
    const { writer, storedKeys } = this;
    if (!writer) {
      return;
    }
    const operationsByKey = new Map(
      this.listOperationsToStore(writer).map(operation => [
        buildKey(writer.session, operation),
        operation,
      ]),
    );
    const staleKeys = [...storedKeys].filter(key => !operationsByKey.has(key));
    this.removeKeys(staleKeys).catch(this.onError);
    for (const [key, operation] of operationsByKey) {
      if (!storedKeys.has(key)) {
        this.storage
          .setItem(key, JSON.stringify(operation))
          .catch(this.onError);
      }
    }
    this.storedKeys = new Set(operationsByKey.keys());
  }

  private listOperationsToStore(writer: WhiteboardWriter): Operation[] {
    const { status, error } = writer.store.getState();
    const { operations } = writer.unsavedStore.getState();
    // An operation that the server refused would stop the next writer too.
    if (status === 'failed' && !hasErrorCode(error, 'writer_replaced')) {
      return [];
    }
    if (status === 'live' && focusManager.isFocused()) {
      return operations.filter(operation =>
        this.storedKeys.has(buildKey(writer.session, operation)),
      );
    }
    return operations;
  }
}
