import { screen } from '@testing-library/react-native';

import {
  buildResult,
  buildReviewedAnswer,
} from '../../../test/builders/assessments';
import { buildPage } from '../../../test/builders/pages';
import { pressButton, renderScreen, renderTab } from '../../../test/render';
import { server } from '../../../test/server';
import type { Result } from '../../services/api/schema';

function setResult(overrides: Partial<Result>) {
  const result = buildResult(overrides);
  server.setResponse('get', '/results', buildPage([result]));
  server.setResponse('get', '/submissions/{submission_id}/result', result);
}

function renderResult() {
  return renderScreen('student', 'Result', { submissionId: 'submission-1' });
}

it('opens from the home screen with its feedback', async () => {
  setResult({ feedback: 'Good start.' });
  server.setResponse('get', '/due-activities', buildPage([]));
  await renderTab('student', 'Home');

  await pressButton(/60\.0%/);

  expect(await screen.findByText('Good start.')).toBeVisible();
});

it('opens from the list of results', async () => {
  setResult({ items: [buildReviewedAnswer()] });
  await renderScreen('student', 'ResultList');

  await pressButton(/Right triangles/);

  expect(await screen.findByText('Your answers')).toBeVisible();
});

it('shows a revealed answer key', async () => {
  setResult({ items: [buildReviewedAnswer({ value: ['a'], points: 0 })] });

  await renderResult();

  expect(await screen.findByText('B. 12 m')).toBeVisible();
});

it('says when a hidden answer key will be revealed', async () => {
  setResult({ answersVisibleAt: '2099-01-08T18:29:00Z' });

  await renderResult();

  expect(
    await screen.findByText('Correct answers appear after 8 Jan 2099, 23:59.'),
  ).toBeVisible();
});

it('marks a late submission', async () => {
  setResult({ isLate: true });

  await renderResult();

  expect(await screen.findByText(/· Late$/)).toBeVisible();
});
