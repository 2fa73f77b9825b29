import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssessmentOverview,
  buildAttempt,
  buildResult,
  buildReviewedAnswer,
} from '../../../test/builders/assessments';
import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity } from '../../../test/builders/plans';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';
import type { AssessmentOverview, Attempt } from '../../services/api/schema';

const ATTEMPT_ROUTE = '/submissions/{submission_id}';
const SAVE_ROUTE = '/submissions/{submission_id}/answers';
const SUBMIT_ROUTE = '/submissions/{submission_id}/submit';
const ANSWERED_CHOICE = {
  answers: { choice: ['a'] },
  revisions: { choice: 1 },
};

async function openAttempt(overrides: Partial<Attempt> = {}) {
  const attempt = buildAttempt(overrides);
  server.setResponse('get', ATTEMPT_ROUTE, attempt);
  server.setResponse('put', SAVE_ROUTE, attempt);
  server.setResponse('post', SUBMIT_ROUTE, attempt);
  await renderScreen('student', 'Attempt', { submissionId: attempt.id });
  await screen.findByRole('timer');
}

async function openStartPage(overrides: Partial<AssessmentOverview> = {}) {
  const activity = buildActivity({ id: 'assessment-1', type: 'assessment' });
  const assignment = buildStudentAssignment({ activities: [activity] });
  server.setResponse('get', '/assignments/{assignment_id}', assignment);
  server.setResponse(
    'get',
    '/assignments/{assignment_id}/assessments/{assessment_id}',
    buildAssessmentOverview(overrides),
  );
  await renderScreen('student', 'ActivityViewer', {
    assignmentId: assignment.id,
    activityId: activity.id,
  });
  await screen.findByText('Maths 8A · Quiz');
}

async function changeAttemptOnServer(overrides: Partial<Attempt>) {
  server.setResponse('get', ATTEMPT_ROUTE, buildAttempt(overrides));
  await act(async () =>
    socketServer.emitEvent('attempt:change', { submissionId: 'submission-1' }),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('the start page', () => {
  it('warns when closing time cuts the attempt short', async () => {
    await openStartPage({ closesAt: '2027-01-11T04:04:00Z' });

    expect(screen.getByText(/get the full time/)).toBeVisible();
  });

  it('needs a connection to start', async () => {
    await openStartPage();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
  });

  it('states the time limit', async () => {
    await openStartPage();

    expect(screen.getByText('You have 10 minutes')).toBeVisible();
  });

  it('offers to finish the assignment after the last attempt', async () => {
    await openStartPage({ availability: 'noAttemptsLeft' });

    await pressButton('Finish');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  it('omits the rules after the last attempt', async () => {
    await openStartPage({ availability: 'noAttemptsLeft' });

    expect(screen.queryByText('How it works')).toBeNull();
  });

  it('offers no start after closing time', async () => {
    await openStartPage({ availability: 'closed' });

    expect(screen.queryByRole('button', { name: 'Start quiz' })).toBeNull();
  });
});

describe('an attempt', () => {
  it('counts down by server time on a device that is five hours ahead', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T09:00:00Z'));

    await openAttempt();

    expect(screen.getByRole('timer')).toHaveTextContent('10:00');
  });

  it('shows extra time that the teacher gives while it runs', async () => {
    await openAttempt();

    await changeAttemptOnServer({ deadlineAt: '2027-01-11T04:25:59Z' });

    expect(await screen.findByText(/^25:\d\d$/)).toBeVisible();
  });

  it('resumes at the first unanswered question', async () => {
    await openAttempt(ANSWERED_CHOICE);

    expect(screen.getByText('Question 2 of 2')).toBeVisible();
  });

  it('keeps a newer answer when a response has an older one', async () => {
    await openAttempt();
    await pressControl('radio', '12 m');

    await changeAttemptOnServer({ ...ANSWERED_CHOICE, title: 'Refetched' });

    await screen.findByText('Refetched');
    expect(screen.getByRole('radio', { name: '12 m' })).toBeChecked();
  });

  it('hints that text is not a number', async () => {
    await openAttempt(ANSWERED_CHOICE);

    await fillField('Your answer', '7 cm');

    expect(screen.getByText(/without units/)).toBeVisible();
  });

  it('sends the text of a field that has focus when time runs out', async () => {
    await openAttempt(ANSWERED_CHOICE);
    await fillField('Your answer', '7.1');

    await changeAttemptOnServer({ serverTime: '2027-01-11T04:10:00Z' });

    await screen.findByText(/Your answers were submitted/);
    expect(server.listRequests('put', SAVE_ROUTE).at(-1).body).toMatchObject({
      answers: [{ questionId: 'number', value: ['7.1'] }],
    });
  });

  it('marks a flagged question in the overview', async () => {
    await openAttempt();
    await pressControl('switch', 'Flag');

    await pressButton('All questions');

    expect(
      await screen.findByRole('button', {
        name: 'Question 1 · Not answered · Flagged',
      }),
    ).toBeOnTheScreen();
  });

  it('counts unanswered questions before submitting', async () => {
    await openAttempt(ANSWERED_CHOICE);

    await pressButton('Submit');

    expect(screen.getByText(/^1 question has no answer/)).toBeOnTheScreen();
  });

  it('closes the overview before it asks to submit', async () => {
    await openAttempt();
    await pressButton('All questions');

    await pressButton('Submit');

    await screen.findByText('Submit your answers?');
    expect(screen.queryByRole('heading', { name: 'All questions' })).toBeNull();
  });

  it('submits every answer once it is back online', async () => {
    await openAttempt(ANSWERED_CHOICE);
    await setOnline(false);
    await fillField('Your answer', '0');
    await pressButton('Submit');
    await pressButton('Submit now');
    await screen.findByText('Waiting to send');

    await setOnline(true);

    await waitFor(() =>
      expect(server.listRequests('post', SUBMIT_ROUTE)[0].body).toMatchObject({
        answers: [{ value: ['a'] }, { value: ['0'] }],
      }),
    );
  });

  it('asks before leaving', async () => {
    await openAttempt();

    await pressButton('Leave quiz');

    expect(screen.getByText(/the timer keeps running/)).toBeOnTheScreen();
  });
});

describe('a result', () => {
  it('opens from the home screen with its feedback', async () => {
    const result = buildResult({ feedback: 'Good start.' });
    server.setResponse('get', '/results', buildPage([result]));
    server.setResponse('get', '/submissions/{submission_id}/result', result);
    await renderTab('student', 'Home');

    await pressButton(/60\.0%/);

    expect(await screen.findByText('Good start.')).toBeVisible();
  });

  it('shows a revealed answer key', async () => {
    const items = [buildReviewedAnswer({ value: ['a'], points: 0 })];
    server.setResponse(
      'get',
      '/submissions/{submission_id}/result',
      buildResult({ items }),
    );

    await renderScreen('student', 'Result', { submissionId: 'submission-1' });

    expect(await screen.findByText('B. 12 m')).toBeVisible();
  });
});
