import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';

it('switches the language to Hindi', async () => {
  await renderTab('teacher', 'Settings');

  await pressControl('radio', 'हिन्दी');

  expect(
    await screen.findByRole('heading', { name: 'सेटिंग' }),
  ).toBeOnTheScreen();
});

it('warns before signing out with pending entries', async () => {
  await renderTab('student', 'Settings');
  await setOnline(false);
  await pressControl('radio', 'English');

  await pressButton('Sign out');

  expect(await screen.findByText(/hasn't been sent yet/)).toBeOnTheScreen();
});

async function changePassword() {
  await renderTab('teacher', 'Settings');
  await pressButton('Change password');
  await fillField('Current password', 'correct horse battery');
  await fillField('New password', 'another long password');
  await pressButton('Save');
}

it('changes the password', async () => {
  server.setResponse('put', '/profile/password', undefined);

  await changePassword();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

it('explains that the current password is incorrect', async () => {
  server.setError('put', '/profile/password', 422, 'incorrect_password');

  await changePassword();

  expect(
    await screen.findByText('That password is incorrect.'),
  ).toBeOnTheScreen();
});

async function typeNewName() {
  await renderTab('teacher', 'Settings');
  await pressButton(/Your name/);
  await fillField('Your name', ' Meera Nair ');
}

it('saves a new name', async () => {
  await typeNewName();

  await pressButton('Save');

  expect(server.listRequests('patch', '/profile')[0].body).toEqual({
    name: 'Meera Nair',
  });
});

it('keeps a typed name when the user declines to discard it', async () => {
  await typeNewName();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue(/Meera Nair/)).toBeOnTheScreen();
});

it('restores the saved name after the typed one is discarded', async () => {
  await typeNewName();
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton(/Your name/);

  expect(screen.getByDisplayValue('Meera Iyer')).toBeOnTheScreen();
});

it('offers a student no way to change their name', async () => {
  await renderTab('student', 'Settings');

  expect(screen.queryByRole('button', { name: /Your name/ })).toBeNull();
});

it('signs out on other devices after a confirmation', async () => {
  server.setResponse('post', '/auth/sign-out-others', undefined);
  await renderTab('student', 'Settings');
  await pressButton('Sign out on other devices');

  await pressDialogButton('Sign out on other devices?', 'Sign out');

  expect(
    await screen.findByText('Signed out on your other devices'),
  ).toBeOnTheScreen();
});
