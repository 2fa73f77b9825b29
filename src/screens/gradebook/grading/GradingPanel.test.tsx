import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildGradebook,
  buildReview,
  buildReviewedAnswer,
} from '../../../../test/builders/assessments';
import { openGradebook, REVIEW_ROUTE } from '../../../../test/gradebook';
import { fillField, pressButton, pressControl } from '../../../../test/render';
import { server } from '../../../../test/server';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../../test/window';
import { LIVE_REFETCH_INTERVAL_MS } from '../../../hooks/queries/useGradebook';

const OVERRIDE_ROUTE =
  '/assignments/{assignment_id}/assessments/{assessment_id}/overrides/{student_id}';
const SEEN_ROUTE = '/submissions/{submission_id}/seen';

beforeEach(() => setWindowSize(TABLET_WINDOW));

it('saves the points and recent feedback', async () => {
  await openGradebook();
  await pressControl('radio', '1');
  await pressButton('Check the units');

  await pressButton('Save and next');

  expect(server.listRequests('put', REVIEW_ROUTE)[0].body).toMatchObject({
    feedback: 'Check the units',
    answers: [{ points: null }, { points: 1 }],
  });
});

it('saves points that are not a preset', async () => {
  await openGradebook();
  await pressControl('radio', 'Other');
  await fillField('Points out of 3', '2.5');

  await pressButton('Save and next');

  expect(server.listRequests('put', REVIEW_ROUTE)[0].body).toMatchObject({
    answers: [{ points: null }, { points: 2.5 }],
  });
});

it('shows the total once every answer has points', async () => {
  await openGradebook();

  await pressControl('radio', '1');

  expect(screen.getByText('Total 3/5')).toBeVisible();
});

it('overrides the points of an automatically graded answer', async () => {
  await openGradebook(
    undefined,
    buildReview({ items: [buildReviewedAnswer()] }),
  );
  await pressButton('Change points');
  await pressControl('radio', '1');

  await pressButton('Save and next');

  expect(server.listRequests('put', REVIEW_ROUTE)[0].body).toMatchObject({
    answers: [{ points: 1 }],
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

it('cannot release before every long answer has points', async () => {
  await openGradebook();

  expect(await screen.findByRole('button', { name: 'Release' })).toBeDisabled();
});

it('tells the server that a late answer was opened', async () => {
  await openGradebook(undefined, buildReview({ hasUnseenAnswers: true }));

  await waitFor(() =>
    expect(server.listRequests('post', SEEN_ROUTE)).toMatchObject([
      { body: { version: 2 } },
    ]),
  );
});

it('does not count a late answer as opened in a panel behind the grading screen', async () => {
  await openGradebook(undefined, buildReview({ hasUnseenAnswers: true }));
  await waitFor(() =>
    expect(server.listRequests('post', SEEN_ROUTE)).toHaveLength(1),
  );
  await act(async () => setWindowSize(PHONE_WINDOW));
  server.clearRequests();
  await pressButton(/^Dev Kapoor/);

  await act(async () => setWindowSize(TABLET_WINDOW));

  await waitFor(() =>
    expect(
      screen.getAllByText('Explain why.', { includeHiddenElements: true }),
    ).toHaveLength(2),
  );
  expect(server.listRequests('post', SEEN_ROUTE)).toMatchObject([
    { path: '/submissions/submission-2/seen' },
  ]);
});

it.each([
  ['counted', 'Discard it', false],
  ['pending', 'Count it', true],
] as const)(
  'decides a %s late answer with "%s"',
  async (status, label, isCounted) => {
    const late = {
      id: 'late-1',
      value: ['a'],
      receivedAt: '2027-01-11T05:00:00Z',
      status,
    };
    await openGradebook(
      undefined,
      buildReview({ items: [buildReviewedAnswer({ lateAnswers: [late] })] }),
    );

    await pressButton(label);

    expect(
      server.listRequests(
        'put',
        '/submissions/{submission_id}/late-answers/{late_answer_id}',
      ),
    ).toMatchObject([{ body: { isCounted } }]);
  },
);

it('gives one student extra time', async () => {
  await openGradebook();
  await pressButton('Extra time or attempts');
  await fillField('Extra minutes', '5');

  await pressButton('Save');

  expect(server.listRequests('put', OVERRIDE_ROUTE)).toMatchObject([
    { body: { extraTimeMin: 5 } },
  ]);
});

it("warns of a closing time before the class's", async () => {
  const override = {
    extraTimeMin: 0,
    extraAttempts: 0,
    closesAt: '2027-01-10T18:29:00Z',
  };
  await openGradebook(buildGradebook([{ override }]));

  await pressButton('Extra time or attempts');

  expect(
    screen.getByText(/^The class's closing time is later/),
  ).toBeOnTheScreen();
});

it('keeps the extra time sheet open when the window narrows', async () => {
  await openGradebook();
  await pressButton('Extra time or attempts');
  await fillField('Extra minutes', '5');

  await act(async () => setWindowSize(PHONE_WINDOW));

  expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
});

describe('an attempt in progress', () => {
  const review = buildReview({ status: 'inProgress', submittedAt: null });

  async function openAttempt() {
    await openGradebook(buildGradebook([{ state: 'inProgress' }]), review);
    await pressButton(/^Anaya Rao/);
    await screen.findByText(/^In progress until.*09:40$/);
  }

  it('shows its new deadline after extra time', async () => {
    await openAttempt();
    server.setResponse('put', OVERRIDE_ROUTE, {
      extraTimeMin: 5,
      extraAttempts: 0,
      closesAt: null,
    });
    server.setResponse('get', REVIEW_ROUTE, {
      ...review,
      deadlineAt: '2027-01-11T04:15:00Z',
    });
    await pressButton('Extra time or attempts');
    await fillField('Extra minutes', '5');

    await pressButton('Save');

    expect(await screen.findByText(/^In progress until.*09:45$/)).toBeVisible();
  });

  it('can be graded once the student submits', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    await openAttempt();
    server.setResponse('get', REVIEW_ROUTE, buildReview());

    await act(() => jest.advanceTimersByTimeAsync(LIVE_REFETCH_INTERVAL_MS));

    expect(await screen.findByLabelText('Feedback')).toBeVisible();
  });
});
