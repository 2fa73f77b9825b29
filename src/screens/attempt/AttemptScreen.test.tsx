import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  ANSWERED_CHOICE,
  AT_DEADLINE,
  ATTEMPT_ROUTE,
  changeAttemptOnServer,
  emitAttemptChange,
  openAttempt,
  SAVE_ROUTE,
} from '../../../test/attempt';
import {
  buildAttempt,
  buildQuestion,
} from '../../../test/builders/assessments';
import { createDeferred } from '../../../test/deferred';
import { fillField, pressButton, pressControl } from '../../../test/render';
import { server } from '../../../test/server';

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
  const refetch = createDeferred();
  server.setResponse('get', ATTEMPT_ROUTE, () => refetch.promise);
  await emitAttemptChange();
  await pressControl('switch', 'Flag');

  await act(async () => refetch.resolve(buildAttempt({ title: 'Refetched' })));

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
