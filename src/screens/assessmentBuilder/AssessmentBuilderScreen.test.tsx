import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAssessment,
  buildQuestion,
} from '../../../test/builders/assessments';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';
import type { AssessmentDetail } from '../../services/api/schema';

const ROUTE = '/assessments/{assessment_id}';
const SCORING_ROUTE =
  '/assessments/{assessment_id}/questions/{question_id}/scoring';

async function openBuilder(overrides: Partial<AssessmentDetail> = {}) {
  const assessment = buildAssessment(overrides);
  server.setResponse('get', ROUTE, assessment);
  server.setResponse('put', ROUTE, assessment);
  await renderScreen('teacher', 'AssessmentBuilder', {
    assessmentId: assessment.id,
  });
  await screen.findByRole('heading', { name: 'Questions' });
}

function getSavedQuestions() {
  return server.listRequests('put', ROUTE).at(-1)?.body.questions;
}

it('autosaves a choice without its blank options', async () => {
  await openBuilder({ questions: [] });
  await pressButton('Single choice');
  await fillField('Question', 'What is 2 + 2?');
  await fillField('Option A', '4');
  await fillField('Option B', '5');

  await pressControl('radio', 'A is correct');

  await waitFor(() =>
    expect(getSavedQuestions()).toMatchObject([
      {
        options: [{ text: '4' }, { text: '5' }],
        correct: [expect.any(String)],
      },
    ]),
  );
});

it('drops a new question that was left blank', async () => {
  await openBuilder();
  await pressButton('Long answer');

  await pressDialogButton('Question 2', 'Done');

  expect(screen.getByText('1 question · 2 points')).toBeVisible();
});

it('shows what is missing at the question', async () => {
  await openBuilder({ questions: [buildQuestion({ correct: [] })] });

  expect(screen.getByRole('button', { name: /ladder/ })).toHaveTextContent(
    /Tick the correct option/,
  );
});

it('duplicates a question', async () => {
  await openBuilder();
  await pressButton('More actions for Question 1');

  await pressButton('Duplicate');

  expect(await screen.findByText('2 questions · 4 points')).toBeVisible();
});

it('offers no new question once an attempt exists', async () => {
  await openBuilder({ hasAttempts: true });

  expect(screen.queryByText('Add a question')).toBeNull();
});

it('previews a correction before regrading', async () => {
  const outcome = { changedCount: 7, releasedCount: 0 };
  server.setResponse('post', `${SCORING_ROUTE}/preview`, outcome);
  server.setResponse('put', SCORING_ROUTE, outcome);
  await openBuilder({ hasAttempts: true });
  await pressButton(/ladder/);
  await pressButton('Change answer or points');
  await pressControl('radio', '8 m');
  await pressButton('See what changes');
  await screen.findByText('7 scores will change.');

  await pressButton('Save and regrade');

  await screen.findByText('Regraded: 7 scores changed');
  expect(server.listRequests('put', SCORING_ROUTE)).toMatchObject([
    { body: { correct: ['a'] } },
  ]);
});

it('is read-only for a colleague', async () => {
  await openBuilder({ ownerId: 'colleague' });

  expect(screen.queryByRole('button', { name: /ladder/ })).toBeNull();
});

it('defers the conflict prompt until the open question is closed', async () => {
  await openBuilder();
  server.setError('put', ROUTE, 409, 'stale_version');
  await pressButton('Long answer');
  await fillField('Question', 'Why?');
  await screen.findByText('Not saved');

  await pressDialogButton('Question 2', 'Done');

  expect(
    await screen.findByText('Changed on another device'),
  ).toBeOnTheScreen();
});

it('autosaves a numeric answer with its tolerance', async () => {
  await openBuilder({ questions: [] });
  await pressButton('Number');
  await fillField('Accepted answer 1', '45.8');

  await fillField('Tolerance (±)', '0,2');

  await waitFor(() =>
    expect(getSavedQuestions()).toMatchObject([
      { correct: ['45.8'], tolerance: 0.2 },
    ]),
  );
});

it('shows the accepted answers of a question that has attempts', async () => {
  const question = buildQuestion({
    type: 'short',
    options: [],
    correct: ['twelve'],
  });
  await openBuilder({ hasAttempts: true, questions: [question] });

  await pressButton(/ladder/);

  expect(screen.getByText('twelve')).toBeOnTheScreen();
});

it('shows guidance for an assessment without questions', async () => {
  await openBuilder({ questions: [] });

  expect(screen.getByText('No questions yet')).toBeOnTheScreen();
});

it('asks before closing an unsaved correction', async () => {
  await openBuilder({ hasAttempts: true });
  await pressButton(/ladder/);
  await pressButton('Change answer or points');
  await fillField('Points', '3');

  await userEvent.press(
    screen.getAllByRole('button', { name: 'Close' }).at(-1),
  );

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('keeps an accepted answer when the type is changed and changed back', async () => {
  await openBuilder();
  await pressButton('Short answer');
  await fillField('Accepted answer 1', 'hypotenuse');
  await pressControl('tab', 'Single choice');

  await pressControl('tab', 'Short answer');

  expect(screen.getByDisplayValue('hypotenuse')).toBeOnTheScreen();
});
