import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildPlan } from '../../../test/builders/plans';
import {
  fillField,
  pressButton,
  renderScreen,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';

beforeEach(async () => {
  server.setResponse('get', '/plans/{plan_id}', buildPlan());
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

it('asks before leaving with a refused edit', async () => {
  server.setError('put', '/plans/{plan_id}', 422, 'invalid_input');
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

it('reopens an edit that was left on the device', async () => {
  await fillField('Title', 'Decimals');
  await pressButton('Back');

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

it('reopens a dismissed conflict prompt', async () => {
  server.setError('put', '/plans/{plan_id}', 409, 'stale_version');
  await fillField('Title', 'Decimals');
  await pressButton('Close');

  await pressButton('Choose a version');

  expect(await screen.findByText('Keep my version')).toBeOnTheScreen();
});

it('restores the saved plan when a refused edit is discarded', async () => {
  server.setError('put', '/plans/{plan_id}', 422, 'invalid_input');
  await fillField('Title', 'Decimals');
  await pressButton('Discard changes');

  await pressButton('Discard');

  expect(screen.getByDisplayValue('Fractions')).toBeOnTheScreen();
});

it('saves an offline edit on reconnect', async () => {
  await screen.findByDisplayValue('Fractions');
  await setOnline(false);
  await fillField('Title', 'Decimals');
  await screen.findByText('Saved on device');
  server.setResponse('put', '/plans/{plan_id}', buildPlan({ version: 2 }));

  await setOnline(true);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

describe('in the background', () => {
  afterAll(() => focusManager.setFocused(undefined));

  it('saves without the autosave delay', async () => {
    await fillField('Title', 'Decimals');

    await act(async () => focusManager.setFocused(false));

    expect(server.listRequests('put', '/plans/{plan_id}')[0].body.title).toBe(
      'Decimals',
    );
  });
});
