import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderTab,
  setOnline,
} from '../../../test/render';

it('switches the language to Hindi', async () => {
  await renderTab('teacher', 'Settings');

  await pressControl('radio', 'हिन्दी');

  expect(
    await screen.findByRole('heading', { name: 'सेटिंग' }),
  ).toBeOnTheScreen();
});

it('warns before signing out with unsent work', async () => {
  await renderTab('student', 'Settings');
  await setOnline(false);
  await pressControl('radio', 'English');

  await pressButton('Sign out');

  expect(await screen.findByText(/hasn't been sent yet/)).toBeOnTheScreen();
});
