import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildGradebook,
  buildReview,
  buildReviewedAnswer,
} from '../../../test/builders/assessments';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';
import { LIVE_REFETCH_INTERVAL_MS } from '../../hooks/queries/useGradebook';
import type { GradebookCell } from '../../services/api/schema';

const REVIEW_ROUTE = '/submissions/{submission_id}/review';

async function openGradebook(
  gradebook = buildGradebook([{}, {}]),
  review = buildReview(),
) {
  server.setResponse('get', '/classes/{class_id}/gradebook', gradebook);
  server.setResponse('get', REVIEW_ROUTE, review);
  server.setResponse('put', REVIEW_ROUTE, review);
  await renderScreen('teacher', 'Gradebook', {
    classId: gradebook.schoolClass.id,
  });
}

beforeEach(() => setWindowSize(TABLET_WINDOW));

it.each<[Partial<GradebookCell>, string]>([
  [{ state: 'missing', submissionId: null }, 'Missing'],
  [{ state: 'graded', percent: 60 }, '60.0% · Not released'],
  [{ state: 'released', percent: 60, isLate: true }, '60.0% · Late'],
])('shows the cell %j as %s', async (cell, text) => {
  await openGradebook(buildGradebook([cell]));

  expect(
    await screen.findByRole('button', {
      name: `Anaya Rao · Right triangles · ${text}`,
    }),
  ).toBeVisible();
});

it('offers to assign a plan when the class has no assessment', async () => {
  await openGradebook({ ...buildGradebook([]), columns: [] });

  expect(
    await screen.findByRole('button', { name: 'Assign a plan' }),
  ).toBeVisible();
});

it('opens a submission that arrives after the first load', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await openGradebook(buildGradebook([{ state: 'inProgress' }]));
  await screen.findByText('Choose a result');
  server.setResponse(
    'get',
    '/classes/{class_id}/gradebook',
    buildGradebook([{ state: 'submitted' }]),
  );

  await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

  expect(
    await screen.findByRole('heading', { name: 'Anaya Rao' }),
  ).toBeVisible();
});

it('saves the points and a recent comment', async () => {
  await openGradebook();
  await pressControl('radio', '1');
  await pressButton('Check the units');

  await pressButton('Save and next');

  expect(server.listRequests('put', REVIEW_ROUTE)[0].body).toMatchObject({
    feedback: 'Check the units',
    answers: [{ points: null }, { points: 1 }],
  });
});

it('opens the next student after saving on a phone', async () => {
  setWindowSize(PHONE_WINDOW);
  await openGradebook();
  await pressButton(/^Anaya Rao/);

  await pressButton('Save and next');

  expect(
    await screen.findByRole('heading', { name: 'Dev Kapoor' }),
  ).toBeVisible();
});

it('keeps unsaved feedback while another cell is open', async () => {
  await openGradebook();
  await fillField('Feedback', 'Good start.');
  await pressButton(/^Dev Kapoor/);

  await pressButton(/^Anaya Rao/);

  expect(await screen.findByDisplayValue('Good start.')).toBeVisible();
});

it('keeps feedback that is typed while a save is in flight', async () => {
  await openGradebook(buildGradebook([{}]));
  let sendResponse;
  server.setResponse(
    'put',
    REVIEW_ROUTE,
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await pressButton('Save');
  await fillField('Feedback', 'Good start.');

  await act(async () => sendResponse(buildReview()));

  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('Good start.')).toBeVisible();
});

it('cannot release before every long answer has points', async () => {
  await openGradebook();

  expect(await screen.findByRole('button', { name: 'Release' })).toBeDisabled();
});

it('tells the server that a late answer was opened', async () => {
  await openGradebook(undefined, buildReview({ hasUnseenAnswers: true }));

  await waitFor(() =>
    expect(
      server.listRequests('post', '/submissions/{submission_id}/seen'),
    ).toMatchObject([{ body: { version: 2 } }]),
  );
});

it('discards a late answer', async () => {
  const late = {
    id: 'late-1',
    value: ['a'],
    receivedAt: '2027-01-11T05:00:00Z',
    status: 'counted',
  } as const;
  await openGradebook(
    undefined,
    buildReview({ items: [buildReviewedAnswer({ lateAnswers: [late] })] }),
  );

  await pressButton('Discard it');

  expect(
    server.listRequests(
      'put',
      '/submissions/{submission_id}/late-answers/{late_answer_id}',
    ),
  ).toMatchObject([{ body: { isCounted: false } }]);
});

it('says that releasing all skips an unopened late submission', async () => {
  await openGradebook(
    buildGradebook([{ state: 'graded' }], { releasableCount: 1, heldCount: 1 }),
  );

  await pressButton('Release 1 result');

  expect(
    screen.getByText('1 late submission is skipped until you open it.'),
  ).toBeOnTheScreen();
});

it('gives one student extra time', async () => {
  await openGradebook();
  await pressButton('Extra time or attempts');
  await fillField('Extra minutes', '5');

  await pressButton('Save');

  expect(
    server.listRequests(
      'put',
      '/assignments/{assignment_id}/assessments/{assessment_id}/overrides/{student_id}',
    ),
  ).toMatchObject([{ body: { extraTimeMin: 5 } }]);
});
