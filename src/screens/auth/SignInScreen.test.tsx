import { screen } from '@testing-library/react-native';

import { buildSignInResult } from '../../../test/builders/accounts';
import { fillField, pressButton, renderApp } from '../../../test/render';
import { server } from '../../../test/server';

async function submitCredentials(email = 'meera@school.example') {
  await renderApp();
  await fillField('E-mail', email);
  await fillField('Password', 'correct horse battery');
  await pressButton('Sign in');
}

it.each([
  ['teacher', 'Hello, Meera'],
  ['student', 'Hello, Anaya'],
])('opens the home screen of a %s', async (role, expectedTitle) => {
  server.setResponse('post', '/auth/sign-in', buildSignInResult(role));

  await submitCredentials();

  expect(
    await screen.findByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

it('tells a user without a membership that no school is linked', async () => {
  server.setResponse(
    'post',
    '/auth/sign-in',
    buildSignInResult('teacher', { memberships: [] }),
  );

  await submitCredentials();

  expect(
    await screen.findByText('Your account is not linked to a school yet.'),
  ).toBeOnTheScreen();
});

it('rejects a malformed address without sending it', async () => {
  await submitCredentials('meera');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a valid e-mail address.',
  );
  expect(server.listRequests('post', '/auth/sign-in')).toEqual([]);
});

it('shows the error for incorrect credentials', async () => {
  server.setError('post', '/auth/sign-in', 401, 'invalid_credentials');

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The e-mail or password is incorrect.',
  );
});

it('offers a retry when the server is unreachable', async () => {
  await submitCredentials();
  await screen.findByText(/Can't connect/);
  server.setResponse('post', '/auth/sign-in', buildSignInResult('teacher'));

  await pressButton('Retry');

  expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
});
