import { screen } from '@testing-library/react-native';

import {
  buildMembership,
  buildSignInResult,
} from '../../../test/builders/accounts';
import { pressButton, pressControl, renderApp } from '../../../test/render';
import { startSession } from '../../store/sessionStore';

it("opens the home screen of the user's other role", async () => {
  const memberships = [buildMembership('viewer'), buildMembership('teacher')];
  startSession(buildSignInResult('viewer', { memberships }));
  await renderApp();
  await pressButton(/^Switch school or role/);

  await pressControl('radio', /Teacher/);

  expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
});

it('is hidden from a user with one membership', async () => {
  await renderApp('teacher');
  await screen.findByText('Hello, Meera');

  expect(
    screen.queryByRole('button', { name: /^Switch school or role/ }),
  ).toBeNull();
});
