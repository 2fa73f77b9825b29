import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildDueActivity,
} from '../../../test/builders/assignments';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity } from '../../../test/builders/plans';
import { renderTab } from '../../../test/render';
import { server } from '../../../test/server';

async function renderHome(dueActivities) {
  server.setResponse('get', '/due-activities', buildPage(dueActivities));
  await renderTab('student', 'Home');
}

it('says "All caught up." when nothing is due', async () => {
  await renderHome([]);

  expect(await screen.findByText('All caught up.')).toBeOnTheScreen();
});

it('shows the time left in a partly watched video', async () => {
  await renderHome([
    buildDueActivity({
      activity: buildActivity({ type: 'video', durationSec: 360 }),
      percent: 50,
    }),
  ]);

  expect(
    await screen.findByText('Maths · Video · 3 min left'),
  ).toBeOnTheScreen();
});

it('marks work after its due time as overdue', async () => {
  await renderHome([
    buildDueActivity({
      assignment: buildAssignment({ dueAt: '2020-01-08T18:29:00Z' }),
    }),
  ]);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});
