import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/pages';
import { buildPlan } from '../../../test/builders/plans';
import {
  pressButton,
  pressDialogButton,
  renderTab,
} from '../../../test/render';
import { server } from '../../../test/server';

beforeEach(async () => {
  server.setResponse('get', '/plans', buildPage([buildPlan()]));
  await renderTab('teacher', 'Plans');
  await pressButton('More actions for Fractions');
});

it('does not offer to assign a draft', () => {
  expect(
    screen.queryByRole('button', { name: 'Assign to a class' }),
  ).toBeNull();
});

it('shows guidance after the last plan is deleted', async () => {
  server.setResponse('delete', '/plans/{plan_id}', { isArchived: false });
  server.setResponse('get', '/plans', buildPage([]));

  await pressButton('Delete');
  await pressDialogButton('Delete “Fractions”?', 'Delete');

  expect(
    await screen.findByText('No plans yet — create your first'),
  ).toBeOnTheScreen();
});
