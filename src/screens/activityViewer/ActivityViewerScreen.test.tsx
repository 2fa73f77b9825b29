import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity, buildMedia } from '../../../test/builders/plans';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

const PROGRESS_ROUTE =
  '/assignments/{assignment_id}/activities/{activity_id}/progress';

async function openActivity(activity = buildActivity()) {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment({ activities: [activity] }),
  );
  await renderScreen('student', 'ActivityViewer', {
    assignmentId: 'assignment-1',
    activityId: activity.id,
  });
  await screen.findByRole('heading', { name: activity.title });
}

async function playVideo(...ranges: [number, number][]) {
  await openActivity(
    buildActivity({ type: 'video', title: 'Proof', media: buildMedia() }),
  );
  const video = screen.getByLabelText('Proof');
  await fireEventAsync(video, 'load', { duration: 100 });
  for (const [start, end] of ranges) {
    for (let currentTime = start; currentTime <= end; currentTime++) {
      await fireEventAsync(video, 'progress', { currentTime });
    }
  }
}

it('does not count the skipped part of a video', async () => {
  await playVideo([0, 5], [95, 100]);

  expect(screen.getByText('10%')).toBeOnTheScreen();
});

it('completes a video at 90%', async () => {
  await playVideo([0, 90]);

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('completes a pre-read that is scrolled to the end', async () => {
  await openActivity();

  await fireEventAsync.scroll(screen.getByText('Two quarters make a half.'), {
    nativeEvent: {
      contentOffset: { y: 400 },
      layoutMeasurement: { height: 600 },
      contentSize: { height: 1000 },
    },
  });

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('sends a pre-read that was finished offline after reconnecting', async () => {
  await openActivity();
  await setOnline(false);
  await pressButton('Done');

  await setOnline(true);

  await waitFor(() =>
    expect(server.listRequests('put', PROGRESS_ROUTE)).not.toEqual([]),
  );
});

it('tells the student when the server refuses the progress', async () => {
  server.setError('put', PROGRESS_ROUTE, 403, 'forbidden');
  await openActivity();

  await pressButton('Done');

  expect(
    await screen.findByText("Some of your work wasn't accepted"),
  ).toBeOnTheScreen();
});
