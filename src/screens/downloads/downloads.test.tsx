import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity, buildMedia } from '../../../test/builders/plans';
import { createFakePlatform } from '../../../test/fakePlatform';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';

function setVideo(media) {
  const activities = [buildActivity({ type: 'video', title: 'Proof', media })];
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment({ activities }),
  );
}

async function startDownload(platform = createFakePlatform()) {
  setVideo(buildMedia());
  await renderScreen(
    'student',
    'Assignment',
    { assignmentId: 'assignment-1' },
    platform,
  );
  await pressButton(/Download for offline/);
  return platform;
}

async function downloadAssignment() {
  const platform = await startDownload();
  await screen.findByText('Available offline');
  return platform;
}

it('plays a downloaded video offline after the query cache was evicted', async () => {
  const platform = await downloadAssignment();
  await screen.unmountAsync();
  await createAsyncStorage('cache-student-user').clear();
  server.reset();
  await setOnline(false);

  await renderScreen('student', 'Downloads', undefined, platform);
  await pressButton(/^Fractions/);
  await pressButton('Start lesson');

  expect(await screen.findByLabelText('Proof')).toHaveProp('source', {
    uri: expect.stringMatching(/^file:/),
  });
});

it('opens the downloaded version of an assignment that changed after it was cached', async () => {
  setVideo(
    buildMedia({ id: 'old', url: 'https://school.example/media/old.mp4' }),
  );
  await renderScreen('student', 'Assignment', { assignmentId: 'assignment-1' });
  await screen.findByText('Proof');
  setVideo(buildMedia());
  await pressButton(/Download for offline/);
  await screen.findByText('Available offline');
  server.reset();
  await setOnline(false);

  await pressButton('Start lesson');

  expect(await screen.findByLabelText('Proof')).toHaveProp('source', {
    uri: expect.stringMatching(/^file:/),
  });
});

it('finishes a download that failed', async () => {
  const platform = createFakePlatform();
  platform.storage.downloadFile.mockRejectedValueOnce(
    new Error('Connection reset'),
  );
  await startDownload(platform);
  await screen.findByText(/The download stopped/);

  await pressButton('Finish downloading Fractions');

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
});

it('removes a download after confirmation', async () => {
  await downloadAssignment();

  await pressButton('Remove the download of Fractions');
  await pressDialogButton('Remove this download?', 'Remove');

  expect(await screen.findByText('Download for offline')).toBeOnTheScreen();
});

it('leads to Classes when nothing is downloaded', async () => {
  await renderScreen('student', 'Downloads');

  await pressButton('Open Classes');

  expect(await screen.findByRole('heading', { name: 'Classes' })).toBeVisible();
});

it('deletes the downloads on sign-out', async () => {
  const platform = await downloadAssignment();

  await pressButton('Back');
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');

  await waitFor(() => expect(platform.storage.listPaths()).toEqual([]));
});
