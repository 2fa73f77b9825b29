import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlan } from '../../../test/builders/plans';
import { pressButton, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

async function openPreview(activityId: string) {
  const activities = [
    buildActivity({ id: 'empty', body: null }),
    buildActivity(),
  ];
  server.setResponse('get', '/plans/{plan_id}', buildPlan({ activities }));
  await renderScreen('teacher', 'ActivityPreview', {
    planId: 'plan-1',
    activityId,
  });
}

it('says that an activity has no content', async () => {
  await openPreview('empty');

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

it('continues to the next activity', async () => {
  await openPreview('empty');

  await pressButton(/^Next/);

  expect(
    await screen.findByText('Two quarters make a half.'),
  ).toBeOnTheScreen();
});

it('shows "Not found" for a removed activity', async () => {
  await openPreview('removed');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
