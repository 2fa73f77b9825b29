import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileStorage } from '../types';
import { deletePathIfExists } from './deletePath';
import { PROGRESS_INTERVAL_MS } from './fileTransfers';
import { convertPathToUri, convertUriToPath } from './fileUris';

/** A multiple of 3, so that each chunk is complete base64. */
const CHUNK_SIZE_BYTES = 3 * 128 * 1024;

/** The system empties the cache directory under storage pressure, so files are not kept there. */
function resolvePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

/** Android's manifest already turns backups off. */
async function excludeFromBackup(path: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(resolvePath(path));
  }
}

export const nativeFileStorage: FileStorage = {
  async downloadFile({ url, path, signal, onProgress }) {
    const task = BlobUtil.config({ path: resolvePath(path) })
      .fetch('GET', url)
      .progress({ interval: PROGRESS_INTERVAL_MS }, receivedBytes =>
        onProgress(Number(receivedBytes)),
      );
    signal.addEventListener('abort', () => void task.cancel());
    await task;
    await excludeFromBackup(path);
  },

  async listFiles(directory) {
    if (!(await BlobUtil.fs.exists(resolvePath(directory)))) {
      return [];
    }
    const entries = await BlobUtil.fs.lstat(resolvePath(directory));
    // The native modules return `size` and `lastModified` as strings, despite their types.
    return entries.map(({ filename, path, size, lastModified }) => ({
      name: filename,
      uri: convertPathToUri(path),
      sizeBytes: Number(size),
      modifiedAtMs: Number(lastModified),
    }));
  },

  async readBase64Chunks(uri, onChunk) {
    const stream = await BlobUtil.fs.readStream(
      convertUriToPath(uri),
      'base64',
      CHUNK_SIZE_BYTES,
    );
    return new Promise((resolve, reject) => {
      stream.onData(chunk => onChunk(String(chunk)));
      stream.onError(reject);
      stream.onEnd(resolve);
      stream.open();
    });
  },

  async readText(path) {
    return String(await BlobUtil.fs.readFile(resolvePath(path), 'utf8'));
  },

  async writeText(path, text) {
    await BlobUtil.fs.writeFile(resolvePath(path), text, 'utf8');
    await excludeFromBackup(path);
  },

  deletePath(path) {
    return deletePathIfExists(resolvePath(path));
  },
};
