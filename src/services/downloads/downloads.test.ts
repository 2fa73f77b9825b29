import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity, buildMedia } from '../../../test/builders/plans';
import { createFakeFileStorage } from '../../../test/fakeFileStorage';
import { AccountFiles } from './AccountFiles';
import { DownloadManager } from './DownloadManager';
import { MediaCache } from './MediaCache';

const [video, pdf, image] = ['1.mp4', '2.pdf', '3.png'].map(name =>
  buildMedia({ id: name, url: `https://school.example/media/${name}?token=a` }),
);
const transferOptions = {
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function buildAssignmentWith(...mediaFiles) {
  return buildStudentAssignment({
    activities: mediaFiles.map(media => buildActivity({ media })),
  });
}

/** The cache holds two files. */
function startServices(storage = createFakeFileStorage()) {
  const files = new AccountFiles(storage, 'account-1');
  return {
    storage,
    files,
    downloads: new DownloadManager(files, createAsyncStorage('downloads')),
    cache: new MediaCache(files, 2 * video.sizeBytes),
  };
}

/** Makes the next transfer run until it is aborted. The promise resolves when it has started. */
function stallNextTransfer(storage) {
  return new Promise<void>(resolve => {
    storage.downloadFile.mockImplementationOnce(
      ({ signal }) =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Aborted')));
          resolve();
        }),
    );
  });
}

function listStatuses(downloads: DownloadManager) {
  return downloads.store.getState().downloads.map(({ status }) => status);
}

describe('DownloadManager', () => {
  it('reads a downloaded assignment after a restart', async () => {
    const { storage, downloads } = startServices();
    const assignment = buildAssignmentWith(video);
    await downloads.startDownload(assignment);

    const restarted = startServices(storage);

    expect(await restarted.downloads.readAssignment(assignment.id)).toEqual(
      assignment,
    );
  });

  it('finds a file under a renewed signature', async () => {
    const { downloads } = startServices();
    await downloads.startDownload(buildAssignmentWith(video));

    const uri = await downloads.findMediaUri({
      ...video,
      url: `${video.url}b`,
    });

    expect(uri).toMatch(/1\.mp4$/);
  });

  it('rejects a file of the wrong size', async () => {
    const { downloads } = startServices();

    await expect(
      downloads.startDownload(buildAssignmentWith({ ...video, sizeBytes: 5 })),
    ).rejects.toMatchObject({ code: 'network_error' });
  });

  it('leaves a cancelled download incomplete', async () => {
    const { storage, downloads } = startServices();
    const transferStarted = stallNextTransfer(storage);
    const download = downloads.startDownload(buildAssignmentWith(video));
    await transferStarted;

    downloads.cancelDownload('assignment-1');
    await download;

    expect(listStatuses(downloads)).toEqual(['incomplete']);
  });

  it('becomes incomplete when the teacher adds a file', async () => {
    const { downloads } = startServices();
    await downloads.startDownload(buildAssignmentWith(video));

    await downloads.refreshAssignment(buildAssignmentWith(video, pdf));

    expect(listStatuses(downloads)).toEqual(['incomplete']);
  });

  it('transfers only the missing files', async () => {
    const { storage, downloads } = startServices();
    await downloads.startDownload(buildAssignmentWith(video));

    await downloads.startDownload(buildAssignmentWith(video, pdf));

    expect(storage.downloadFile).toHaveBeenCalledTimes(2);
  });

  it('deletes the files on removal', async () => {
    const { storage, downloads } = startServices();
    await downloads.startDownload(buildAssignmentWith(video));

    await downloads.removeDownload('assignment-1');

    expect(storage.listPaths()).toEqual([]);
  });
});

describe('MediaCache', () => {
  it('transfers a file once', async () => {
    const { storage, cache } = startServices();

    await cache.fetchMediaUri(pdf, transferOptions);
    await cache.fetchMediaUri(pdf, transferOptions);

    expect(storage.downloadFile).toHaveBeenCalledTimes(1);
  });

  it('evicts the oldest opened file and no download', async () => {
    const { storage, downloads, cache } = startServices();
    await downloads.startDownload(buildAssignmentWith(video));

    for (const media of [video, pdf, image]) {
      await cache.fetchMediaUri(media, transferOptions);
    }

    expect(storage.listPaths()).toEqual([
      'accounts/account-1/assignment-1/assignment.json',
      'accounts/account-1/assignment-1/1.mp4',
      'accounts/account-1/opened/2.pdf',
      'accounts/account-1/opened/3.png',
    ]);
  });

  it('aborts its transfer when the files are destroyed', async () => {
    const { storage, files, cache } = startServices();
    const transferStarted = stallNextTransfer(storage);
    const transfer = cache.fetchMediaUri(pdf, transferOptions);
    await transferStarted;

    await expect(Promise.all([files.destroy(), transfer])).rejects.toThrow(
      'Aborted',
    );
  });
});
