import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssessmentOverview,
  buildAttempt,
  buildQuestion,
} from '../../../../test/builders/assessments';
import { buildStudentAssignment } from '../../../../test/builders/assignments';
import { buildActivity } from '../../../../test/builders/plans';
import { advanceDeviceClock } from '../../../../test/clock';
import { pressButton, renderScreen, setOnline } from '../../../../test/render';
import { server } from '../../../../test/server';
import { socketServer } from '../../../../test/socketServer';
import type { AssessmentOverview, Attempt } from '../../../services/api/schema';

const OVERVIEW_ROUTE =
  '/assignments/{assignment_id}/assessments/{assessment_id}';
const ATTEMPT_ROUTE = '/submissions/{submission_id}';
const OPENS_IN_A_MINUTE = {
  availability: 'notOpen',
  opensAt: '2027-01-11T04:01:00Z',
} as const;

async function openAssessment(overrides: Partial<AssessmentOverview> = {}) {
  const activity = buildActivity({ id: 'assessment-1', type: 'assessment' });
  const assignment = buildStudentAssignment({ activities: [activity] });
  server.setResponse('get', '/assignments/{assignment_id}', assignment);
  server.setResponse('get', OVERVIEW_ROUTE, buildAssessmentOverview(overrides));
  await renderScreen('student', 'ActivityViewer', {
    assignmentId: assignment.id,
    activityId: activity.id,
  });
  await screen.findByText('points');
}

async function openAttemptOffline(overrides: Partial<Attempt> = {}) {
  server.setResponse('get', ATTEMPT_ROUTE, buildAttempt(overrides));
  await openAssessment({ attempts: [buildAttempt()] });
  await pressButton('Continue quiz');
  await screen.findByRole('timer');
  server.reset();
  await setOnline(false);
}

afterEach(() => jest.restoreAllMocks());

it('starts an attempt', async () => {
  server.setResponse('post', '/submissions', buildAttempt());
  await openAssessment();

  await pressButton('Start quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeVisible();
});

it('resumes an attempt in progress', async () => {
  server.setResponse('get', ATTEMPT_ROUTE, buildAttempt());
  await openAssessment({ attempts: [buildAttempt()] });

  await pressButton('Continue quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeVisible();
});

it('does not offer to continue after time runs out offline', async () => {
  await openAttemptOffline();
  advanceDeviceClock(11);

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeVisible();
  expect(screen.queryByText('In progress')).toBeNull();
});

it('offers to continue offline during extra time', async () => {
  await openAttemptOffline({ deadlineAt: '2027-01-11T04:25:00Z' });
  advanceDeviceClock(11);

  await pressButton('Leave quiz');
  await pressButton('Leave');

  expect(
    await screen.findByRole('button', { name: 'Continue quiz' }),
  ).toBeVisible();
});

it.each(['Finish', 'Start another attempt'])(
  'offers %s after the first of two attempts',
  async name => {
    await openAssessment({
      attemptsAllowed: 2,
      attempts: [buildAttempt({ status: 'submitted' })],
    });

    expect(screen.getByRole('button', { name })).toBeEnabled();
  },
);

it('says why the server refused to start an attempt', async () => {
  server.setError('post', '/submissions', 409, 'assessment_closed');
  await openAssessment();

  await pressButton('Start quiz');

  expect(await screen.findByText(/has just closed/)).toBeOnTheScreen();
});

it('warns when closing time cuts the attempt short', async () => {
  await openAssessment({ closesAt: '2027-01-11T04:04:00Z' });

  expect(screen.getByText(/get the full time/)).toBeVisible();
});

it('shows a time limit that the teacher changes while the student waits', async () => {
  await openAssessment();
  server.setResponse(
    'get',
    OVERVIEW_ROUTE,
    buildAssessmentOverview({ timeLimitMin: 5 }),
  );

  await act(async () =>
    socketServer.emitEvent('assessment:change', {
      assessmentId: 'assessment-1',
    }),
  );

  expect(await screen.findByText('You have 5 minutes')).toBeVisible();
});

it('shows a time limit that changed while the socket was disconnected', async () => {
  await openAssessment();
  await screen.findByRole('button', { name: 'Start quiz' });
  await act(async () => socketServer.setReachable(false));
  server.setResponse(
    'get',
    OVERVIEW_ROUTE,
    buildAssessmentOverview({ timeLimitMin: 5 }),
  );

  await act(async () => socketServer.setReachable(true));

  expect(await screen.findByText('You have 5 minutes')).toBeVisible();
});

it('resumes offline with extra time that was given on the overview', async () => {
  const attempt = buildAttempt();
  server.setResponse('get', ATTEMPT_ROUTE, attempt);
  await openAssessment({ attempts: [attempt] });
  server.clearRequests();
  server.setResponse('get', ATTEMPT_ROUTE, {
    ...attempt,
    deadlineAt: '2027-01-11T04:25:00Z',
  });
  await act(async () =>
    socketServer.emitEvent('attempt:change', { submissionId: attempt.id }),
  );
  await waitFor(() =>
    expect(server.listRequests('get', ATTEMPT_ROUTE)).not.toEqual([]),
  );
  server.reset();
  await setOnline(false);
  advanceDeviceClock(11);

  await pressButton('Continue quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeVisible();
});

it('needs a connection to start', async () => {
  await openAssessment();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
});

it('states the time limit', async () => {
  await openAssessment();

  expect(screen.getByText('You have 10 minutes')).toBeVisible();
});

it('offers to finish the assignment after the last attempt', async () => {
  await openAssessment({ availability: 'noAttemptsLeft' });

  await pressButton('Finish');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('omits the rules after the last attempt', async () => {
  await openAssessment({ availability: 'noAttemptsLeft' });

  expect(screen.queryByText('How it works')).toBeNull();
});

it('offers no start after closing time', async () => {
  await openAssessment({ availability: 'closed' });

  expect(screen.queryByRole('button', { name: 'Start quiz' })).toBeNull();
});

it('offers to come back later before opening time', async () => {
  await openAssessment(OPENS_IN_A_MINUTE);

  await pressButton('Come back later');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

describe('while the student waits for opening time', () => {
  async function advanceTimers(secondCount: number) {
    await act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
  }

  beforeEach(() => {
    jest.useFakeTimers();
  });

  it('offers Start at opening time without a request', async () => {
    await openAssessment(OPENS_IN_A_MINUTE);

    await advanceTimers(60);

    expect(
      await screen.findByRole('button', { name: 'Start quiz' }),
    ).toBeEnabled();
    expect(server.listRequests('get', OVERVIEW_ROUTE)).toHaveLength(1);
  });

  it("does not offer Start when the device's clock is set past opening time", async () => {
    await openAssessment(OPENS_IN_A_MINUTE);

    advanceDeviceClock(300);
    await advanceTimers(58);

    expect(screen.queryByRole('button', { name: 'Start quiz' })).toBeNull();
  });

  it('withdraws Start when the server has postponed the opening', async () => {
    await openAssessment(OPENS_IN_A_MINUTE);
    server.setError('post', '/submissions', 409, 'assessment_not_open');
    server.setResponse(
      'get',
      OVERVIEW_ROUTE,
      buildAssessmentOverview({
        availability: 'notOpen',
        serverTime: '2027-01-11T04:01:00Z',
        opensAt: '2027-01-11T06:00:00Z',
      }),
    );
    await advanceTimers(60);

    await pressButton('Start quiz');

    expect(await screen.findByText(/hasn't opened yet/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: 'Come back later' }),
    ).toBeVisible();
  });
});

it('shows a submitted attempt as the last one without a refetch', async () => {
  const attempt = buildAttempt({ questions: [buildQuestion()] });
  server.setResponse('post', '/submissions', attempt);
  server.setResponse('post', '/submissions/{submission_id}/submit', attempt);
  await openAssessment();
  server.setResponse('get', OVERVIEW_ROUTE, () => new Promise(() => {}));
  await pressButton('Start quiz');
  await pressButton('Submit');
  await pressButton('Submit now');
  await screen.findByText(/Your answers were submitted/);

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeVisible();
  expect(
    screen.queryByRole('button', { name: 'Start another attempt' }),
  ).toBeNull();
});
