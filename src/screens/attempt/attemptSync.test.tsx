import { act, screen, waitFor } from '@testing-library/react-native';

import {
  ANSWERED_CHOICE,
  AT_DEADLINE,
  ATTEMPT_ROUTE,
  changeAttemptOnServer,
  openAttempt,
  SAVE_ROUTE,
  SUBMIT_ROUTE,
  submitAttempt,
} from '../../../test/attempt';
import { buildAttempt } from '../../../test/builders/assessments';
import { advanceDeviceClock } from '../../../test/clock';
import {
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';

afterEach(() => jest.restoreAllMocks());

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
