import { MEGABYTE } from '../../utils/format';
import type { Media } from '../api/schema';
import type { AccountFiles, TransferOptions } from './AccountFiles';

const DIRECTORY = 'opened';

/** Keeps the PDFs and images that were opened, and evicts the oldest beyond `maxTotalBytes`. */
export class MediaCache {
  constructor(
    private readonly files: AccountFiles,
    private readonly maxTotalBytes = 250 * MEGABYTE,
  ) {}

  /** Returns the local URI of `media`, after downloading it if it is not cached. */
  async fetchMediaUri(media: Media, options: TransferOptions): Promise<string> {
    const cachedUri = await this.files.findMediaUri(DIRECTORY, media);
    if (cachedUri) {
      return cachedUri;
    }
    await this.evictOldestFiles(media.sizeBytes);
    return this.files.downloadMedia(DIRECTORY, media, options);
  }

  private async evictOldestFiles(reservedBytes: number): Promise<void> {
    const files = await this.files.listFiles(DIRECTORY);
    files.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalBytes = reservedBytes;
    for (const { name, sizeBytes } of files) {
      totalBytes += sizeBytes;
      if (totalBytes > this.maxTotalBytes) {
        await this.files.deletePath(`${DIRECTORY}/${name}`);
      }
    }
  }
}
