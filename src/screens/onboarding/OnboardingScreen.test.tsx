import { act, screen } from '@testing-library/react-native';

import { buildSignInResult } from '../../../test/builders/accounts';
import { createDeferred } from '../../../test/deferred';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/render';
import { server } from '../../../test/server';
import { startSession } from '../../store/sessionStore';

async function renderWithoutMembership(canCreateOrganisation = true) {
  startSession(
    buildSignInResult('teacher', { memberships: [], canCreateOrganisation }),
  );
  await renderApp();
}

async function openGroupStep() {
  await renderWithoutMembership();
  await pressButton('Set up a school');
  await fillField('School name', 'Maple School');
  await pressButton('Continue');
  await pressControl('radio', /Part of a group/);
}

it('offers no onboarding to an address that may not create a school', async () => {
  await renderWithoutMembership(false);
  await screen.findByText('Your account is not linked to a school yet.');

  expect(screen.queryByRole('button', { name: 'Set up a school' })).toBeNull();
});

it('opens the school whose invitation arrived after sign-in', async () => {
  server.setResponse(
    'post',
    '/auth/accept-invitations',
    buildSignInResult('teacher'),
  );
  await renderWithoutMembership();

  await pressButton('Check for an invitation');

  expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
});

it('says that no invitation has arrived', async () => {
  server.setResponse(
    'post',
    '/auth/accept-invitations',
    buildSignInResult('teacher', { memberships: [] }),
  );
  await renderWithoutMembership();

  await pressButton('Check for an invitation');

  expect(
    await screen.findByText('No invitation has arrived yet.'),
  ).toBeOnTheScreen();
});

it('requires the name of a group', async () => {
  await openGroupStep();

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

it('goes back to the previous step with its text', async () => {
  await openGroupStep();

  await pressButton('Back');

  expect(await screen.findByDisplayValue('Maple School')).toBeOnTheScreen();
});

it('sends the answers of all three steps', async () => {
  await openGroupStep();
  await fillField('Group name', 'Maple Trust');
  await pressButton('Continue');
  await pressButton(/^Time zone/);
  await fillField('Search by city', 'new york');
  await pressControl('radio', /New York/);

  await pressButton('Create school');

  expect(server.listRequests('post', '/organisation')[0].body).toEqual({
    school: { name: 'Maple School', timezone: 'America/New_York' },
    groupName: 'Maple Trust',
  });
});

it('keeps the new school when an earlier renewal is answered after it', async () => {
  const renewal = createDeferred();
  server.setResponse('post', '/auth/renew', () => renewal.promise);
  await openGroupStep();
  await fillField('Group name', 'Maple Trust');
  await pressButton('Continue');
  server.reset();
  server.setResponse(
    'post',
    '/organisation',
    buildSignInResult('groupManager', { id: 'teacher-user' }),
  );
  await pressButton('Create school');
  await screen.findByRole('tab', { name: 'Roster' });

  await act(async () =>
    renewal.resolve(buildSignInResult('teacher', { memberships: [] })),
  );

  expect(screen.getByRole('tab', { name: 'Roster' })).toBeSelected();
});
