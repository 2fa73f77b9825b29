import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { nativeFileTransfers } from './fileTransfers';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  config: jest.fn().mockReturnThis(),
  wrap: path => `wrapped:${path}`,
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn() },
}));

const request = { url: 'https://school.example/media', headers: {} };
const file = {
  uri: 'file:///cache/my%20lesson.mp4',
  name: 'lesson.mp4',
  mimeType: 'video/mp4',
  sizeBytes: 5,
};

function mockTask(status: number, body = '') {
  const task = Object.assign(
    Promise.resolve({ info: () => ({ status }), text: () => body }),
    {
      uploadProgress: jest.fn().mockReturnThis(),
      cancel: jest.fn(),
    },
  );
  BlobUtil.fetch.mockReturnValue(task);
  return task;
}

it('streams the upload from the decoded file path', async () => {
  mockTask(201);

  await nativeFileTransfers.uploadFile({ ...request, file });

  expect(BlobUtil.fetch.mock.calls[0][3]).toMatchObject([
    { name: 'file', data: 'wrapped:/cache/my lesson.mp4' },
  ]);
});

it('cancels the upload when the signal aborts', async () => {
  const task = mockTask(201);
  const controller = new AbortController();
  const upload = nativeFileTransfers.uploadFile({
    ...request,
    file,
    signal: controller.signal,
  });

  controller.abort();
  await upload;

  expect(task.cancel).toHaveBeenCalled();
});

it('shares a downloaded file under its name', async () => {
  mockTask(200);

  await nativeFileTransfers.shareDownload({
    ...request,
    fileName: 'Maths 8/A.csv',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/Maths%208_A.csv',
    failOnCancel: false,
  });
});

it('returns an error response instead of sharing it', async () => {
  mockTask(403, '{}');

  expect(
    await nativeFileTransfers.shareDownload({ ...request, fileName: 'a.csv' }),
  ).toEqual({ status: 403, body: '{}' });
  expect(Share.open).not.toHaveBeenCalled();
});

it('does not unlink a missing export directory, which Android rejects', async () => {
  mockTask(200);
  BlobUtil.fs.exists.mockResolvedValueOnce(false);

  await nativeFileTransfers.shareDownload({ ...request, fileName: 'a.csv' });

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});

it('deletes the previous export', async () => {
  mockTask(200);
  BlobUtil.fs.exists.mockResolvedValueOnce(true);

  await nativeFileTransfers.shareDownload({ ...request, fileName: 'a.csv' });

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/exports');
});
