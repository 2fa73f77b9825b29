import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity, buildMedia } from '../../../test/builders/plans';
import { buildProgress } from '../../../test/builders/progress';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

const ASSIGNMENT_ROUTE = '/assignments/{assignment_id}';
const PROGRESS_ROUTE =
  '/assignments/{assignment_id}/activities/{activity_id}/progress';

async function openActivity(activity = buildActivity(), overrides = {}) {
  server.setResponse(
    'get',
    ASSIGNMENT_ROUTE,
    buildStudentAssignment({ activities: [activity], ...overrides }),
  );
  await renderScreen('student', 'ActivityViewer', {
    assignmentId: 'assignment-1',
    activityId: activity.id,
  });
  await screen.findByRole('heading', { name: activity.title });
}

describe('video', () => {
  const activity = buildActivity({
    type: 'video',
    title: 'Proof',
    media: buildMedia(),
  });
  const RENEWED_URL = `${buildMedia().url}?token=renewed`;

  async function loadVideo(overrides = {}) {
    await openActivity(activity, overrides);
    const video = await screen.findByLabelText('Proof');
    await fireEventAsync(video, 'load', { duration: 20 });
    return video;
  }

  async function playVideo(...ranges: [number, number][]) {
    const video = await loadVideo();
    await pressButton('Play');
    for (const [start, end] of ranges) {
      for (let currentTime = start; currentTime <= end; currentTime++) {
        await fireEventAsync(video, 'progress', { currentTime });
      }
    }
  }

  /** Pausing reports progress, after which the assignment is refetched. */
  async function renewSignedUrl() {
    server.setResponse('put', PROGRESS_ROUTE, buildProgress());
    await playVideo([0, 1]);
    server.setResponse(
      'get',
      ASSIGNMENT_ROUTE,
      buildStudentAssignment({
        title: 'Refetched',
        activities: [{ ...activity, media: buildMedia({ url: RENEWED_URL }) }],
      }),
    );
    await pressButton('Pause');
    await screen.findByText(/Refetched/);
  }

  it('does not count the skipped part', async () => {
    await playVideo([0, 1], [19, 20]);

    expect(screen.getByText('10%')).toBeOnTheScreen();
  });

  it('counts a replayed part once', async () => {
    await playVideo([0, 5], [0, 5]);

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('completes at 90%', async () => {
    await playVideo([0, 18]);

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('resumes where it stopped', async () => {
    await loadVideo({
      progress: [buildProgress({ percent: 60, positionSec: 12 })],
    });

    expect(screen.getByText('0:12 / 0:20')).toBeOnTheScreen();
  });

  it('keeps the resume position after a skip before loading', async () => {
    await openActivity(activity, {
      progress: [buildProgress({ percent: 60, positionSec: 12 })],
    });

    await pressButton('Forward 10 seconds');
    await fireEventAsync(await screen.findByLabelText('Proof'), 'load', {
      duration: 20,
    });

    expect(screen.getByText('0:12 / 0:20')).toBeOnTheScreen();
  });

  it('seeks when a screen reader adjusts the seek bar', async () => {
    await loadVideo();
    const seekBar = screen.getByRole('adjustable', {
      name: 'Position in the video',
    });

    await fireEventAsync(seekBar, 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(seekBar).toHaveAccessibilityValue({ text: '0:01 / 0:20' });
  });

  it('changes speed', async () => {
    const video = await loadVideo();

    await pressButton('Speed: 1×');

    expect(video).toHaveProp('rate', 1.25);
  });

  it('keeps its position in full screen', async () => {
    await playVideo([0, 3]);

    await pressButton('Full screen');
    await fireEventAsync(screen.getByLabelText('Proof'), 'load', {
      duration: 20,
    });

    expect(screen.getByText('0:03 / 0:20')).toBeOnTheScreen();
  });

  it('keeps its source when a refetch renews the signed URL', async () => {
    await renewSignedUrl();

    expect(screen.getByLabelText('Proof')).toHaveProp('source', {
      uri: buildMedia().url,
    });
  });

  it('switches to the renewed URL when the old one fails', async () => {
    await renewSignedUrl();

    await fireEventAsync(screen.getByLabelText('Proof'), 'error');

    expect(screen.getByLabelText('Proof')).toHaveProp('source', {
      uri: RENEWED_URL,
    });
  });
});

describe('PDF', () => {
  async function emitViewerEvent(event) {
    await openActivity(
      buildActivity({ title: 'Worksheet', media: buildMedia({ kind: 'pdf' }) }),
    );
    await fireEventAsync(
      await screen.findByLabelText('Worksheet'),
      'message',
      JSON.stringify(event),
    );
  }

  it('completes at its end', async () => {
    await emitViewerEvent({ type: 'end' });

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  it('explains a document that cannot be opened', async () => {
    await emitViewerEvent({ type: 'error' });

    expect(screen.getByText("The PDF can't be opened")).toBeOnTheScreen();
  });

  it('ignores a link that is not a web address', async () => {
    await emitViewerEvent({ type: 'link', url: 'tel:12345' });

    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

it('completes an image once it is shown', async () => {
  await openActivity(
    buildActivity({
      type: 'image',
      title: 'Ladder',
      media: buildMedia({ kind: 'image' }),
    }),
  );

  await fireEventAsync(await screen.findByLabelText('Ladder'), 'load');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('completes a snapshot once it is opened', async () => {
  await openActivity(buildActivity({ type: 'snapshot' }));

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('completes a link once it is opened', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openActivity(
    buildActivity({ type: 'link', linkUrl: 'https://maths.example/proofs' }),
  );

  await pressButton('Open link');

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

it('opens the next activity after Done', async () => {
  const activities = [
    buildActivity(),
    buildActivity({ id: 'activity-2', title: 'Thirds' }),
  ];
  await openActivity(activities[0], { activities });

  await pressButton('Done');

  expect(
    await screen.findByRole('heading', { name: 'Thirds' }),
  ).toBeOnTheScreen();
});

it('shows an activity that was removed from the plan', async () => {
  await openActivity(buildActivity(), {
    activities: [],
    removedActivities: [buildActivity()],
  });

  expect(screen.getByText('Two quarters make a half.')).toBeOnTheScreen();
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
