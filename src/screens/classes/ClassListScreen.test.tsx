import { screen } from '@testing-library/react-native';

import { buildClassOverview } from '../../../test/builders/classes';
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
