import { act, screen } from '@testing-library/react-native';

import {
  buildMembership,
  buildSignInResult,
} from '../../../test/builders/accounts';
import { fillField, pressButton, renderApp } from '../../../test/render';
import { server } from '../../../test/server';
import type { EmailTokenDetail, Role } from '../../services/api/schema';

const EMAIL_LINK = 'sunslate://links/token-1';
const ACCESS_CODE_LINK = 'sunslate://access-codes/AB12-CD34-EF56';
const INVITATION = {
  membershipId: 'student-membership',
  schoolName: 'Hillview School',
};
const accountWithTwoRoles = buildSignInResult('teacher', {
  memberships: [buildMembership('teacher'), buildMembership('student')],
});

function setEmailToken(overrides: Partial<EmailTokenDetail> = {}) {
  server.setResponse('post', '/auth/email-tokens/inspect', {
    email: 'teacher@school.example',
    hasAccount: true,
    membershipId: null,
    schoolName: null,
    ...overrides,
  });
}

function setInvalidEmailToken() {
  server.setError(
    'post',
    '/auth/email-tokens/inspect',
    404,
    'invalid_email_token',
  );
}

async function openLink(url: string, signedInRole?: Role) {
  const { platform } = await renderApp(signedInRole);
  const [reportUrl] = platform.links.subscribe.mock.lastCall;
  await act(async () => reportUrl(url));
}

beforeEach(() => {
  server.setResponse('post', '/auth/email-tokens/redeem', accountWithTwoRoles);
  server.setResponse('post', '/auth/accept-invitations', accountWithTwoRoles);
  server.setResponse(
    'post',
    '/auth/sign-in/access-code',
    buildSignInResult('student', { user: null }),
  );
});

describe('while signed out', () => {
  it.each([ACCESS_CODE_LINK, 'sunslate://cards/AB12-CD34-EF56'])(
    'signs in with the scanned access code %s',
    async url => {
      await openLink(url);

      expect(await screen.findByText('Hello, Anaya')).toBeOnTheScreen();
    },
  );

  it('resets the password and signs in', async () => {
    setEmailToken();
    await openLink(EMAIL_LINK);
    await fillField('New password', 'another long password');

    await pressButton('Save and sign in');

    expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
  });

  it('rejects a short new password', async () => {
    setEmailToken();
    await openLink(EMAIL_LINK);
    await fillField('New password', 'short');

    await pressButton('Save and sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use at least 8 characters.',
    );
  });

  it('opens the membership that an existing user accepts', async () => {
    setEmailToken(INVITATION);
    await openLink(EMAIL_LINK);
    await fillField('Current password', 'correct horse battery');

    await pressButton('Sign in and accept');

    expect(await screen.findByText('Hello, Anaya')).toBeOnTheScreen();
  });

  it('offers a new link for an expired one', async () => {
    setInvalidEmailToken();

    await openLink(EMAIL_LINK);

    expect(
      await screen.findByRole('button', { name: 'Get a new link' }),
    ).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  it("accepts the user's own invitation without a password", async () => {
    setEmailToken(INVITATION);
    await openLink(EMAIL_LINK, 'teacher');

    await pressButton('Accept invitation');

    expect(await screen.findByText('Hello, Anaya')).toBeOnTheScreen();
  });

  it('explains that a used invitation needs no link', async () => {
    setInvalidEmailToken();

    await openLink(EMAIL_LINK, 'teacher');

    expect(
      await screen.findByText(/^Signing in accepts invitations/),
    ).toBeOnTheScreen();
  });

  it("opens another user's invitation after signing out", async () => {
    setEmailToken({
      ...INVITATION,
      email: 'nisha@school.example',
      hasAccount: false,
    });
    await openLink(EMAIL_LINK, 'teacher');

    await pressButton('Sign out and continue');

    expect(
      await screen.findByText('Welcome to Hillview School'),
    ).toBeOnTheScreen();
  });

  it('keeps the session when its user declines a scanned access code', async () => {
    await openLink(ACCESS_CODE_LINK, 'teacher');

    await pressButton('Stay signed in');

    expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
    expect(server.listRequests('post', '/auth/sign-in/access-code')).toEqual(
      [],
    );
  });
});
