import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMedia } from '../../../test/builders/plans';
import {
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { MEGABYTE } from '../../utils/format';

let platform;

async function pickVideo(sizeBytes = 4 * MEGABYTE) {
  const file = {
    uri: 'file:///lesson.mp4',
    name: 'lesson.mp4',
    mimeType: 'video/mp4',
    sizeBytes,
  };
  platform.pickers.pickMedia.mockResolvedValue({ status: 'picked', file });
  await pressButton('Library');
}

async function startPendingUpload() {
  platform.files.uploadFile.mockImplementation(
    ({ onProgress }) => new Promise(() => onProgress(MEGABYTE)),
  );
  await pickVideo();
  await pressButton('Done');
}

beforeEach(async () => {
  ({ platform } = await renderScreen('teacher', 'PlanEditor'));
  await pressButton('Video');
});

it('rejects a video over 500 MB before uploading it', async () => {
  await pickVideo(501 * MEGABYTE);

  expect(
    await screen.findByText('This file is 501 MB. The limit is 500 MB.'),
  ).toBeOnTheScreen();
  expect(platform.files.uploadFile).not.toHaveBeenCalled();
});

it("opens the device's settings after a denied permission", async () => {
  platform.pickers.pickMedia.mockResolvedValue({ status: 'denied' });
  await pressButton('Camera');

  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('shows the progress in the activity list', async () => {
  await startPendingUpload();

  expect(await screen.findByText('Uploading 1 MB of 4 MB')).toBeOnTheScreen();
});

it('aborts a cancelled upload', async () => {
  await startPendingUpload();

  await pressButton('Cancel upload');

  expect(platform.files.uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
});

it('attaches the video after a failed upload is retried', async () => {
  platform.files.uploadFile
    .mockRejectedValueOnce(new Error('timeout'))
    .mockResolvedValue({ status: 201, body: JSON.stringify(buildMedia()) });
  await pickVideo();

  await pressDialogButton('Video', 'Retry upload');

  expect(await screen.findByText('Uploaded · 1 MB')).toBeOnTheScreen();
});

it("shows the server's duration for a file that was picked without one", async () => {
  platform.files.uploadFile.mockResolvedValue({
    status: 201,
    body: JSON.stringify(buildMedia({ durationSec: 360 })),
  });

  await pickVideo();
  await pressButton('Done');

  expect(await screen.findByText('Video · 6 min')).toBeOnTheScreen();
});

it('does not publish during an upload', async () => {
  await startPendingUpload();

  await pressButton('Publish');

  expect(
    await screen.findByText('Finish or cancel the uploads before you publish.'),
  ).toBeOnTheScreen();
});

it('keeps the screen awake during an upload', async () => {
  await startPendingUpload();

  expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
});

it('offers no retry for a file that the server refused', async () => {
  const error = { code: 'corrupt_file', message: '', fieldErrors: [] };
  platform.files.uploadFile.mockResolvedValue({
    status: 422,
    body: JSON.stringify(error),
  });

  await pickVideo();

  await screen.findAllByText(/The file is damaged/);
  expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull();
});
