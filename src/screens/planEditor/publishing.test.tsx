import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlan } from '../../../test/builders/plans';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';

beforeEach(async () => {
  server.setResponse(
    'get',
    '/plans/{plan_id}',
    buildPlan({ activities: [buildActivity({ isPublished: false })] }),
  );
  await renderScreen('teacher', 'PlanEditor', { planId: 'plan-1' });
});

it('names the activity that blocks publishing', async () => {
  server.setError('post', '/plans/{plan_id}/validate', 422, 'plan_incomplete', [
    { field: 'activities.activity-1.content', message: 'Required' },
  ]);

  await pressButton('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    '“Halves and quarters” needs something to read.',
  );
});

it('adds the plan to the library from the Publish step', async () => {
  server.setResponse('post', '/plans/{plan_id}/validate', undefined);
  server.setResponse(
    'post',
    '/plans/{plan_id}/publish',
    buildPlan({ status: 'published' }),
  );
  await pressButton('Publish');

  await pressControl('switch', /School library/);
  await pressDialogButton('Publish plan', 'Publish');

  await screen.findByText('Plan published');
  expect(server.listRequests('post', '/plans/{plan_id}/publish')).toMatchObject(
    [{ body: { version: 1, isInLibrary: true } }],
  );
});
