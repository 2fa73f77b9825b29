import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlan } from '../../../test/builders/plans';
import {
  fillField,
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

it('saves an edit before leaving', async () => {
  server.setResponse(
    'put',
    '/plans/{plan_id}',
    buildPlan({ title: 'Decimals', version: 2 }),
  );
  await fillField('Title', 'Decimals');

  await pressButton('Back');

  await screen.findByText('Hello, Meera');
  expect(server.listRequests('put', '/plans/{plan_id}')).toMatchObject([
    { body: { title: 'Decimals', version: 1 } },
  ]);
});

it('asks before leaving with an edit that could not be saved', async () => {
  await fillField('Title', 'Decimals');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it("loads the other device's version from the conflict prompt", async () => {
  server.setError('put', '/plans/{plan_id}', 409, 'stale_version');
  await fillField('Title', 'Decimals');
  server.setResponse(
    'get',
    '/plans/{plan_id}',
    buildPlan({ title: 'Percentages', version: 2 }),
  );

  await pressButton('Load the newer version');

  expect(await screen.findByDisplayValue('Percentages')).toBeOnTheScreen();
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

it('reopens an edit that was left on the device', async () => {
  await fillField('Title', 'Decimals');
  await pressButton('Back');
  await pressButton('Leave');

  await pressButton(/^Decimals/);

  expect(await screen.findByDisplayValue('Decimals')).toBeOnTheScreen();
});

it('discards a refused edit when the user leaves', async () => {
  server.setError('put', '/plans/{plan_id}', 422, 'invalid_input');
  await fillField('Title', 'Decimals');
  await pressButton('Back');

  await pressButton('Leave');

  await screen.findByText('Hello, Meera');
  expect(screen.queryByText('Decimals')).toBeNull();
});
