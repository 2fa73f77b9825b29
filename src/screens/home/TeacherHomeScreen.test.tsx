import { screen, userEvent } from '@testing-library/react-native';
import moment from 'moment';

import { buildAssignment } from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { renderTab } from '../../../test/render';
import { server } from '../../../test/server';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';

it.each([PHONE_WINDOW, TABLET_WINDOW])(
  "shows a class's completion at width $width",
  async size => {
    setWindowSize(size);
    const current = { assignment: buildAssignment(), completionPercent: 82 };
    server.setResponse('get', '/classes', {
      items: [buildClassOverview({ current })],
    });

    await renderTab('teacher', 'Home');

    expect(
      await screen.findByRole('button', { name: /Maths 8A/ }),
    ).toHaveTextContent(/82%/);
  },
);

it('guides a teacher without classes', async () => {
  server.setResponse('get', '/classes', { items: [] });

  await renderTab('teacher', 'Home');

  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

it('says so if no class meets today', async () => {
  // Two days ahead is not today in any time zone.
  const weekday = moment.utc().add(2, 'days').isoWeekday();
  const timetable = [{ weekday, startTime: '09:00:00', endTime: '09:45:00' }];
  server.setResponse('get', '/classes', {
    items: [buildClassOverview({ timetable })],
  });

  await renderTab('teacher', 'Home');

  expect(await screen.findByText('No classes today')).toBeOnTheScreen();
});

it('loads the classes on Retry after a failure', async () => {
  server.setError('get', '/classes', 400, 'bad_request');
  await renderTab('teacher', 'Home');
  const [retryButton] = await screen.findAllByRole('button', { name: 'Retry' });
  server.setResponse('get', '/classes', { items: [buildClassOverview()] });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Maths 8A')).toBeOnTheScreen();
});
