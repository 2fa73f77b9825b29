import type {
  DownloadRequest,
  FileStorage,
  StoredFile,
} from '../../platform/types';
import { createNetworkError } from '../api/ApiError';
import type { Media } from '../api/schema';

export type TransferOptions = Pick<DownloadRequest, 'signal' | 'onProgress'>;

/** Returns the last segment of the URL's path. iOS plays a video only under its extension. */
export function getMediaFileName({ url }: Media): string {
  return url.replace(/\?.*/, '').replace(/.*\//, '');
}

/** One account's directory on the device. Paths are relative to it. */
export class AccountFiles {
  private readonly root: string;
  private readonly pendingWrites = new Map<Promise<void>, AbortController>();
  private isDestroyed = false;

  constructor(
    private readonly storage: FileStorage,
    accountId: string,
  ) {
    this.root = `accounts/${accountId}`;
  }

  listFiles(directory: string): Promise<StoredFile[]> {
    return this.storage.listFiles(`${this.root}/${directory}`);
  }

  /** A file of another size is an interrupted transfer or an error page, and does not count. */
  async findMediaUri(
    directory: string,
    media: Media,
  ): Promise<string | undefined> {
    const files = await this.listFiles(directory);
    return files.find(
      ({ name, sizeBytes }) =>
        name === getMediaFileName(media) && sizeBytes === media.sizeBytes,
    )?.uri;
  }

  /** Downloads `media` into `directory` and returns its local URI. */
  async downloadMedia(
    directory: string,
    media: Media,
    { signal, onProgress }: TransferOptions,
  ): Promise<string> {
    const path = `${this.root}/${directory}/${getMediaFileName(media)}`;
    await this.runWrite(
      writeSignal =>
        this.storage.downloadFile({
          url: media.url,
          path,
          signal: writeSignal,
          onProgress,
        }),
      signal,
    ).catch(cause => {
      throw createNetworkError(String(cause));
    });
    const uri = await this.findMediaUri(directory, media);
    if (!uri) {
      throw createNetworkError(
        `${path} does not have the expected ${media.sizeBytes} bytes`,
      );
    }
    return uri;
  }

  readText(path: string): Promise<string> {
    return this.storage.readText(`${this.root}/${path}`);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.runWrite(() =>
      this.storage.writeText(`${this.root}/${path}`, text),
    );
  }

  deletePath(path: string): Promise<void> {
    return this.storage.deletePath(`${this.root}/${path}`);
  }

  /** Aborts the transfers in flight, deletes every file, and rejects later writes. */
  async destroy(): Promise<void> {
    this.isDestroyed = true;
    this.pendingWrites.forEach(controller => controller.abort());
    await Promise.allSettled([...this.pendingWrites.keys()]);
    await this.storage.deletePath(this.root);
  }

  private async runWrite(
    startWrite: (signal: AbortSignal) => Promise<void>,
    signal?: AbortSignal,
  ): Promise<void> {
    if (this.isDestroyed || signal?.aborted) {
      throw new Error(`A write to ${this.root} was aborted`);
    }
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    const write = startWrite(controller.signal);
    this.pendingWrites.set(write, controller);
    await write.finally(() => this.pendingWrites.delete(write));
  }
}
