import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/pages';
import {
  buildColleague,
  buildPlan,
  buildPlanShare,
} from '../../../test/builders/plans';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderScreen,
} from '../../../test/render';
import { server } from '../../../test/server';

async function openShareSheet(shares, plan = buildPlan()) {
  server.setResponse('get', '/plans/{plan_id}', plan);
  server.setResponse('get', '/colleagues', buildPage([buildColleague()]));
  server.setResponse('get', '/plans/{plan_id}/shares', { items: shares });
  server.setResponse('patch', '/plans/{plan_id}/shares', { items: [] });
  await renderScreen('teacher', 'PlanEditor', { planId: 'plan-1' });
  await pressButton('Share');
}

async function submitAndGetChanges(buttonName) {
  await pressDialogButton('Share plan', buttonName);
  await screen.findByText('Sharing updated');
  return server.listRequests('patch', '/plans/{plan_id}/shares')[0].body
    .changes;
}

it('shares with the chosen permission', async () => {
  await openShareSheet([]);

  await pressControl('checkbox', /Vikram Sethi/);
  await pressControl('radio', 'Can copy');

  expect(await submitAndGetChanges('Share')).toEqual([
    { toId: 'colleague-1', permission: 'copy' },
  ]);
});

it('revokes the share of a deselected colleague', async () => {
  await openShareSheet([buildPlanShare()]);

  await pressControl('checkbox', /Vikram Sethi/);

  expect(await submitAndGetChanges('Save')).toEqual([
    { toId: 'colleague-1', permission: null },
  ]);
});

it('marks a share with another school as paused while group sharing is off', async () => {
  const school = { ...buildColleague().school, id: 'school-2' };

  await openShareSheet([
    buildPlanShare({ recipient: buildColleague({ school }) }),
  ]);

  expect(
    await screen.findByText('Paused while group sharing is off'),
  ).toBeOnTheScreen();
});

it('says that the library overrides a view permission', async () => {
  await openShareSheet(
    [buildPlanShare()],
    buildPlan({ status: 'published', isInLibrary: true }),
  );

  expect(
    await screen.findByText('They can still copy it from the library.'),
  ).toBeOnTheScreen();
});
