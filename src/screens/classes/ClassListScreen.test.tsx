import { screen } from '@testing-library/react-native';

import { buildAssignment } from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { pressButton, renderTab, setOnline } from '../../../test/render';
import { server } from '../../../test/server';

it('shows a skeleton while the classes load', async () => {
  server.setResponse('get', '/classes', () => new Promise(() => undefined));

  await renderTab('teacher', 'Classes');

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('loads the classes on Retry after a failure', async () => {
  await renderTab('teacher', 'Classes');
  await screen.findByText("That didn't load");
  server.setResponse('get', '/classes', { items: [buildClassOverview()] });

  await pressButton('Retry');

  expect(await screen.findByText('32 students')).toBeOnTheScreen();
});

it('says that uncached classes are not available offline', async () => {
  await setOnline(false);

  await renderTab('teacher', 'Classes');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});

it("opens a student's class with their progress in each assignment", async () => {
  server.setResponse('get', '/classes', { items: [buildClassOverview()] });
  server.setResponse(
    'get',
    '/classes/{class_id}/assignments',
    buildPage([
      { assignment: buildAssignment(), completedCount: 1, requiredCount: 3 },
    ]),
  );
  await renderTab('student', 'Classes');

  await pressButton(/Maths 8A/);

  expect(await screen.findByText(/1 of 3 done/)).toBeOnTheScreen();
});
