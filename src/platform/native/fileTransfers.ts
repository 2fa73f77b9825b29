import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileTransfers } from '../types';
import { deletePathIfExists } from './deletePath';
import { convertPathToUri, convertUriToPath } from './fileUris';

export const PROGRESS_INTERVAL_MS = 200;

/** Replaces the characters that would end a multipart header or a path segment. */
function sanitiseFileName(fileName: string): string {
  return fileName.replace(/["/\\\r\n]/g, '_');
}

export const nativeFileTransfers: FileTransfers = {
  async uploadFile({ url, headers, file, fields = {}, signal, onProgress }) {
    const parts = [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        filename: sanitiseFileName(file.name),
        type: file.mimeType,
        data: BlobUtil.wrap(convertUriToPath(file.uri)),
      },
    ];
    const task = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      parts,
    ).uploadProgress({ interval: PROGRESS_INTERVAL_MS }, sentBytes =>
      onProgress?.(Number(sentBytes)),
    );
    signal?.addEventListener('abort', () => void task.cancel());
    const response = await task;
    return {
      status: response.info().status,
      body: String(await response.text()),
    };
  },

  async shareDownload({ url, headers, fileName }) {
    // The receiving app reads the file later, so the previous export is deleted at the next one.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/exports`;
    await deletePathIfExists(directory);
    const path = `${directory}/${sanitiseFileName(fileName)}`;
    const response = await BlobUtil.config({ path }).fetch('GET', url, headers);
    const { status } = response.info();
    if (status >= 400) {
      return { status, body: String(await response.text()) };
    }
    await Share.open({
      url: convertPathToUri(path),
      failOnCancel: false,
    });
    return { status, body: '' };
  },
};
