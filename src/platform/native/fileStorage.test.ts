import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { nativeFileStorage } from './fileStorage';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  config: jest.fn().mockReturnThis(),
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: { DocumentDir: '/my documents' },
    exists: jest.fn(),
    lstat: jest.fn(),
    readStream: jest.fn(),
  },
}));

function startDownload(signal = new AbortController().signal) {
  const task = Object.assign(Promise.resolve(), {
    progress: jest.fn().mockReturnThis(),
    cancel: jest.fn(),
  });
  BlobUtil.fetch.mockReturnValue(task);
  const download = nativeFileStorage.downloadFile({
    url: 'https://school.example/media/1.mp4',
    path: 'opened/1.mp4',
    signal,
    onProgress: jest.fn(),
  });
  return { task, download };
}

it('excludes a download from backups only on iOS', async () => {
  await startDownload().download;

  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/my documents/opened/1.mp4']], android: [] }),
  );
});

it('cancels a download when the signal aborts', async () => {
  const controller = new AbortController();
  const { task, download } = startDownload(controller.signal);

  controller.abort();
  await download;

  expect(task.cancel).toHaveBeenCalled();
});

it('lists no files for a missing directory', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  expect(await nativeFileStorage.listFiles('opened')).toEqual([]);
});

it('lists files with encoded URIs and numeric sizes', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);
  BlobUtil.fs.lstat.mockResolvedValue([
    {
      filename: '1.pdf',
      path: '/my documents/opened/1.pdf',
      size: '5',
      lastModified: '9',
    },
  ]);

  expect(await nativeFileStorage.listFiles('opened')).toEqual([
    {
      name: '1.pdf',
      uri: 'file:///my%20documents/opened/1.pdf',
      sizeBytes: 5,
      modifiedAtMs: 9,
    },
  ]);
});

it('delivers every chunk before it resolves', async () => {
  const listeners = {};
  BlobUtil.fs.readStream.mockResolvedValue({
    onData: listener => (listeners.data = listener),
    onEnd: listener => (listeners.end = listener),
    onError: jest.fn(),
    open: () => {
      listeners.data('AAAA');
      listeners.data('BBBB');
      listeners.end();
    },
  });
  const chunks = [];

  await nativeFileStorage.readBase64Chunks('file:///1.pdf', chunk =>
    chunks.push(chunk),
  );

  expect(chunks).toEqual(['AAAA', 'BBBB']);
});
