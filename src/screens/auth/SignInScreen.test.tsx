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

async function submitAccessCode(code: string) {
  await renderApp();
  await pressButton('Use a sign-in card');
  await fillField('Card code', code);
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

it('requests a password reset for the address that was typed', async () => {
  server.setResponse('post', '/auth/forgot', undefined);
  await renderApp();
  await fillField('E-mail', 'meera@school.example');
  await pressButton('Forgot password?');

  await pressButton('Send link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(server.listRequests('post', '/auth/forgot')[0].body).toEqual({
    email: 'meera@school.example',
    language: 'en',
  });
});

it('signs a student in with a typed access code', async () => {
  server.setResponse(
    'post',
    '/auth/sign-in/access-code',
    buildSignInResult('student', { user: null }),
  );

  await submitAccessCode('ab12 cd34 ef56');

  expect(await screen.findByText('Hello, Anaya')).toBeOnTheScreen();
});

it('rejects an incomplete access code', async () => {
  await submitAccessCode('AB12-CD34');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'A code has 12 letters and numbers.',
  );
});

it('switches the language before sign-in', async () => {
  await renderApp();

  await pressButton('हिन्दी');

  expect(await screen.findByText('पासवर्ड भूल गए?')).toBeOnTheScreen();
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
