import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { ClassSummary, Media, StudentAssignment } from '../api/schema';
import { type AccountFiles, getMediaFileName } from './AccountFiles';
import { calculateDownloadSize, listAssignmentMedia } from './assignmentMedia';

const INDEX_KEY = 'index';
const ASSIGNMENT_FILE_NAME = 'assignment.json';

export interface Download {
  assignmentId: string;
  title: string;
  schoolClass: ClassSummary;
  sizeBytes: number;
  storedBytes: number;
  status: 'downloading' | 'incomplete' | 'complete';
}

/**
 * The assignments that the user chose to keep offline. Each has a directory, named by its id, with
 * its JSON and its media. Nothing here is evicted: only removal or sign-out deletes it.
 */
export class DownloadManager {
  readonly store = createStore<{ downloads: Download[] }>(() => ({
    downloads: [],
  }));
  private readonly indexLoaded: Promise<void>;
  private readonly controllers = new Map<string, AbortController>();
  private readonly lastOperations = new Map<string, Promise<unknown>>();

  constructor(
    private readonly files: AccountFiles,
    private readonly indexStorage: AsyncStorage,
  ) {
    this.indexLoaded = indexStorage.getItem(INDEX_KEY).then(json => {
      this.store.setState({
        downloads: JSON.parse(json ?? '[]') as Download[],
      });
    });
  }

  /** Fetches the files that are missing. It rejects on a failure and resolves if it is cancelled. */
  startDownload(assignment: StudentAssignment): Promise<void> {
    return this.runExclusively(assignment.id, async () => {
      const controller = new AbortController();
      this.controllers.set(assignment.id, controller);
      try {
        await this.downloadMissingMedia(assignment, controller.signal);
      } catch (error) {
        this.updateDownload(assignment.id, { status: 'incomplete' });
        if (!controller.signal.aborted) {
          throw error;
        }
      } finally {
        this.controllers.delete(assignment.id);
      }
    });
  }

  /** Stops the transfer. Finished files stay, so that `startDownload` continues after them. */
  cancelDownload(assignmentId: string): void {
    this.controllers.get(assignmentId)?.abort();
  }

  cancelAllDownloads(): void {
    this.controllers.forEach(controller => controller.abort());
  }

  removeDownload(assignmentId: string): Promise<void> {
    this.cancelDownload(assignmentId);
    return this.runExclusively(assignmentId, async () => {
      await this.files.deletePath(assignmentId);
      await this.saveIndex(this.listOtherDownloads(assignmentId));
    });
  }

  /** Replaces the stored copy of `assignment`, if there is one, without transferring any file. */
  refreshAssignment(assignment: StudentAssignment): Promise<void> {
    return this.runExclusively(assignment.id, async () => {
      if (this.findDownload(assignment.id)) {
        await this.storeAssignment(assignment);
      }
    });
  }

  readAssignment(assignmentId: string): Promise<StudentAssignment | undefined> {
    return this.runExclusively(
      assignmentId,
      async () =>
        this.findDownload(assignmentId) &&
        (JSON.parse(
          await this.files.readText(`${assignmentId}/${ASSIGNMENT_FILE_NAME}`),
        ) as StudentAssignment),
    );
  }

  async findMediaUri(media: Media): Promise<string | undefined> {
    await this.indexLoaded;
    const uris = await Promise.all(
      this.store
        .getState()
        .downloads.map(({ assignmentId }) =>
          this.files.findMediaUri(assignmentId, media),
        ),
    );
    return uris.find(Boolean);
  }

  /** Deletes the index. `AccountFiles.destroy` deletes the files. */
  async destroy(): Promise<void> {
    this.cancelAllDownloads();
    await Promise.all([...this.lastOperations.values()]);
    this.store.setState({ downloads: [] });
    await this.indexStorage.clear();
  }

  private async downloadMissingMedia(
    assignment: StudentAssignment,
    signal: AbortSignal,
  ): Promise<void> {
    const { id } = assignment;
    const missingMedia = await this.storeAssignment(assignment);
    let storedBytes = this.findDownload(id)?.storedBytes ?? 0;
    for (const media of missingMedia) {
      this.updateDownload(id, { status: 'downloading', storedBytes });
      await this.files.downloadMedia(id, media, {
        signal,
        onProgress: receivedBytes =>
          this.updateDownload(id, { storedBytes: storedBytes + receivedBytes }),
      });
      storedBytes += media.sizeBytes;
    }
    await this.storeAssignment(assignment);
  }

  /** Writes the JSON and the index entry, deletes unused files, and returns the missing media. */
  private async storeAssignment(
    assignment: StudentAssignment,
  ): Promise<Media[]> {
    const { id, title, schoolClass } = assignment;
    await this.files.writeText(
      `${id}/${ASSIGNMENT_FILE_NAME}`,
      JSON.stringify(assignment),
    );
    const missingByName = new Map(
      listAssignmentMedia(assignment).map(media => [
        getMediaFileName(media),
        media,
      ]),
    );
    for (const { name, sizeBytes } of await this.files.listFiles(id)) {
      if (missingByName.get(name)?.sizeBytes === sizeBytes) {
        missingByName.delete(name);
      } else if (name !== ASSIGNMENT_FILE_NAME) {
        await this.files.deletePath(`${id}/${name}`);
      }
    }
    const missingMedia = [...missingByName.values()];
    const sizeBytes = calculateDownloadSize(assignment);
    await this.saveIndex([
      ...this.listOtherDownloads(id),
      {
        assignmentId: id,
        title,
        schoolClass,
        sizeBytes,
        storedBytes: missingMedia.reduce(
          (bytes, media) => bytes - media.sizeBytes,
          sizeBytes,
        ),
        status: missingMedia.length === 0 ? 'complete' : 'incomplete',
      },
    ]);
    return missingMedia;
  }

  private findDownload(assignmentId: string): Download | undefined {
    return this.store
      .getState()
      .downloads.find(download => download.assignmentId === assignmentId);
  }

  private listOtherDownloads(assignmentId: string): Download[] {
    return this.store
      .getState()
      .downloads.filter(download => download.assignmentId !== assignmentId);
  }

  private updateDownload(
    assignmentId: string,
    changes: Partial<Download>,
  ): void {
    this.store.setState(({ downloads }) => ({
      downloads: downloads.map(download =>
        download.assignmentId === assignmentId
          ? { ...download, ...changes }
          : download,
      ),
    }));
  }

  /** A transfer does not survive a restart, so one in flight is stored as incomplete. */
  private saveIndex(downloads: Download[]): Promise<void> {
    this.store.setState({ downloads });
    const entries = downloads.map(download =>
      download.status === 'downloading'
        ? { ...download, status: 'incomplete' }
        : download,
    );
    return this.indexStorage.setItem(INDEX_KEY, JSON.stringify(entries));
  }

  /** Runs `operation` after the earlier operations on the same assignment have settled. */
  private runExclusively<Result>(
    assignmentId: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = (
      this.lastOperations.get(assignmentId) ?? this.indexLoaded
    ).then(operation);
    this.lastOperations.set(assignmentId, Promise.allSettled([result]));
    return result;
  }
}
