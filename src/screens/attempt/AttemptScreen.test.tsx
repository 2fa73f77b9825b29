import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildSignInResult } from '../../../test/builders/accounts';
import {
  buildAttempt,
  buildQuestion,
} from '../../../test/builders/assessments';
import { advanceDeviceClock } from '../../../test/clock';
import {
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';
import type { Attempt } from '../../services/api/schema';

const ATTEMPT_ROUTE = '/submissions/{submission_id}';
const SAVE_ROUTE = '/submissions/{submission_id}/answers';
const SUBMIT_ROUTE = '/submissions/{submission_id}/submit';
const AT_DEADLINE = { serverTime: '2027-01-11T04:10:00Z' };
const ANSWERED_CHOICE = {
  answers: { choice: ['a'] },
  revisions: { choice: 1 },
};

async function openAttempt(overrides: Partial<Attempt> = {}) {
  const attempt = buildAttempt(overrides);
  server.setResponse('post', '/auth/renew', buildSignInResult('student'));
  server.setResponse('get', ATTEMPT_ROUTE, attempt);
  server.setResponse('put', SAVE_ROUTE, undefined);
  server.setResponse('post', SUBMIT_ROUTE, attempt);
  await renderScreen('student', 'Attempt', { submissionId: attempt.id });
  await screen.findByRole('timer');
}

async function emitAttemptChange() {
  await act(async () =>
    socketServer.emitEvent('attempt:change', { submissionId: 'submission-1' }),
  );
}

async function changeAttemptOnServer(overrides: Partial<Attempt>) {
  server.setResponse('get', ATTEMPT_ROUTE, buildAttempt(overrides));
  await emitAttemptChange();
}

async function submitAttempt() {
  await pressButton('Submit');
  await pressButton('Submit now');
}

afterEach(() => jest.restoreAllMocks());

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

it('keeps a flag that is set during a refetch', async () => {
  await openAttempt();
  let resolveRefetch;
  server.setResponse(
    'get',
    ATTEMPT_ROUTE,
    () => new Promise(resolve => (resolveRefetch = resolve)),
  );
  await emitAttemptChange();
  await pressControl('switch', 'Flag');

  await act(async () => resolveRefetch(buildAttempt({ title: 'Refetched' })));

  await screen.findByText('Refetched');
  expect(screen.getByRole('switch')).toBeChecked();
});

it('takes a flag that was set on another device', async () => {
  await openAttempt();

  await changeAttemptOnServer({ flaggedQuestionIds: ['choice'] });

  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

it('hints that text is not a number', async () => {
  await openAttempt(ANSWERED_CHOICE);

  await fillField('Your answer', '7 cm');

  expect(screen.getByText(/without units/)).toBeVisible();
});

it('sends the text of a field that has focus when time runs out', async () => {
  await openAttempt(ANSWERED_CHOICE);
  await fillField('Your answer', '7.1');

  await changeAttemptOnServer(AT_DEADLINE);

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
      name: 'Question 1 · Not answered · Flagged · You are here',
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
  await submitAttempt();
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

it('announces the last minute', async () => {
  await openAttempt();

  await changeAttemptOnServer({ serverTime: '2027-01-11T04:09:01Z' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Less than a minute left',
    ),
  );
});

it('announces that time is up', async () => {
  await openAttempt();

  await changeAttemptOnServer(AT_DEADLINE);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Time's up",
    ),
  );
});

it('announces the next question', async () => {
  await openAttempt();

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Question 2 of 2. How long is the diagonal?',
  );
});

it('saves every selected option of a multiple choice', async () => {
  await openAttempt({ questions: [buildQuestion({ type: 'multi' })] });

  await pressControl('checkbox', '8 m');
  await pressControl('checkbox', '12 m');

  await waitFor(() =>
    expect(server.listRequests('put', SAVE_ROUTE).at(-1).body).toMatchObject({
      answers: [{ value: ['a', 'b'] }],
    }),
  );
});

it('does not blame the connection while a submission is in flight', async () => {
  await openAttempt(ANSWERED_CHOICE);
  server.setResponse('post', SUBMIT_ROUTE, () => new Promise(() => {}));

  await submitAttempt();

  expect(await screen.findByText('Submitting…')).toBeOnTheScreen();
});

it('says that a refused submission was not sent', async () => {
  await openAttempt(ANSWERED_CHOICE);
  server.setError('post', SUBMIT_ROUTE, 403, 'forbidden');

  await submitAttempt();

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

it('resumes the attempt after its refused submission is discarded', async () => {
  await openAttempt(ANSWERED_CHOICE);
  server.setError('post', SUBMIT_ROUTE, 403, 'forbidden');
  await submitAttempt();

  await pressButton('Review');
  await pressButton('Discard');

  expect(await screen.findByText('Question 2 of 2')).toBeVisible();
});

it('says that answers sent after the deadline are late', async () => {
  await openAttempt();
  await setOnline(false);
  await pressControl('radio', '12 m');
  await changeAttemptOnServer(AT_DEADLINE);
  await screen.findByText("Time's up");
  server.setResponse('put', SAVE_ROUTE, () => {
    const attempt = buildAttempt({ ...AT_DEADLINE, isLate: true });
    server.setResponse('get', ATTEMPT_ROUTE, attempt);
  });

  await setOnline(true);

  expect(await screen.findByText(/sees them as late/)).toBeOnTheScreen();
});

it('says that a submission sent after the deadline is late', async () => {
  await openAttempt(ANSWERED_CHOICE);
  await setOnline(false);
  await submitAttempt();
  advanceDeviceClock(11);
  server.setResponse(
    'get',
    ATTEMPT_ROUTE,
    buildAttempt({ ...AT_DEADLINE, isLate: true }),
  );

  await setOnline(true);

  expect(await screen.findByText(/sees them as late/)).toBeOnTheScreen();
});

it('sends only its queued answer and one refetch on reconnecting', async () => {
  await openAttempt();
  await setOnline(false);
  await act(async () => socketServer.setReachable(false));
  await pressControl('radio', '12 m');
  advanceDeviceClock(1);
  server.clearRequests();

  await setOnline(true);
  await screen.findByText('Saved');
  await act(async () => socketServer.setReachable(true));

  expect(server.listRequestLines()).toEqual([
    'put /submissions/submission-1/answers',
    'get /submissions/submission-1',
  ]);
});

it('sends the latest of all offline edits in one request', async () => {
  await openAttempt();
  await setOnline(false);
  await pressControl('radio', '8 m');
  await pressControl('switch', 'Flag');
  await pressControl('radio', '12 m');
  await pressButton('Next');
  await fillField('Your answer', '7.1');

  await setOnline(true);

  await screen.findByText('Saved');
  expect(server.listRequests('put', SAVE_ROUTE)).toMatchObject([
    {
      body: {
        answers: [
          { questionId: 'choice', value: ['b'] },
          { questionId: 'number', value: ['7.1'] },
        ],
        flaggedQuestionIds: ['choice'],
      },
    },
  ]);
});

it('sends no request when a notification arrives', async () => {
  await openAttempt();
  server.clearRequests();

  await act(async () => socketServer.emitEvent('notification:new'));

  expect(server.listRequestLines()).toEqual([]);
});
