import { screen } from '@testing-library/react-native';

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
