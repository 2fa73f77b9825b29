import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssessment,
  buildQuestion,
} from '../../../test/builders/assessments';
import { buildActivity, buildPlan } from '../../../test/builders/plans';
import {
  fillField,
  pressButton,
  renderScreen,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';

const ROUTE = '/assessments/{assessment_id}';

async function openEditor(assessment = buildAssessment()) {
  const { id, title } = assessment;
  const activity = buildActivity({ id, title, type: 'assessment' });
  server.setResponse('get', ROUTE, assessment);
  server.setResponse(
    'get',
    '/plans/{plan_id}',
    buildPlan({ activities: [activity] }),
  );
  await renderScreen('teacher', 'PlanEditor', { planId: 'plan-1' });
  await screen.findByText('Quiz · 1 question · 10 min');
}

async function openBuilder() {
  await pressButton(/^Right triangles/);
  await pressButton('Questions and settings');
}

it('marks an assessment with an incomplete question', async () => {
  await openEditor(
    buildAssessment({ questions: [buildQuestion({ correct: [] })] }),
  );

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
});

it('shows the time limit that was set in the builder', async () => {
  await openEditor();
  await openBuilder();
  const savedAssessment = buildAssessment({ timeLimitMin: 25, version: 2 });
  server.setResponse('put', ROUTE, () => {
    server.setResponse('get', ROUTE, savedAssessment);
    return savedAssessment;
  });
  await fillField('Time limit in minutes', '25');

  await pressButton('Done');

  expect(
    await screen.findByText('Quiz · 1 question · 25 min'),
  ).toBeOnTheScreen();
});

it('opens the builder offline', async () => {
  await openEditor();
  await setOnline(false);

  await openBuilder();

  expect(await screen.findByText(/ladder/)).toBeOnTheScreen();
});

it('sends an offline edit after the builder was closed', async () => {
  await openEditor();
  await openBuilder();
  await setOnline(false);
  await fillField('Time limit in minutes', '25');
  await pressButton('Done');
  await screen.findByText(/^Saved on this device/);
  const saveAssessment = jest.fn(() => buildAssessment({ version: 2 }));
  server.setResponse('put', ROUTE, saveAssessment);

  await setOnline(true);

  await waitFor(() =>
    expect(saveAssessment.mock.lastCall).toMatchObject([
      { body: { timeLimitMin: 25 } },
    ]),
  );
});

it('clears a publishing error on return from the builder', async () => {
  server.setError('post', '/plans/{plan_id}/validate', 422, 'plan_incomplete', [
    {
      field: 'activities.assessment-1.questions.0.prompt',
      message: 'Required',
    },
  ]);
  await openEditor();
  await pressButton('Publish');
  await screen.findByText('Question 1 of “Right triangles” is incomplete.');
  await openBuilder();
  await screen.findByText(/ladder/);

  await pressButton('Done');

  await screen.findByText('Activities');
  expect(screen.queryByRole('alert')).toBeNull();
});
