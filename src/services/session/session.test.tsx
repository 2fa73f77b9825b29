import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildSignInResult } from '../../../test/builders/accounts';
import {
  buildDueActivity,
  buildStudentAssignment,
} from '../../../test/builders/assignments';
import { buildPage } from '../../../test/builders/pages';
import { createDeferred } from '../../../test/deferred';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  returnFromBackground,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';
import { usePreferencesStore } from '../../store/preferencesStore';
import { startSession } from '../../store/sessionStore';

const PROGRESS_ROUTE =
  '/assignments/{assignment_id}/activities/{activity_id}/progress';

function listCacheKeys() {
  return createAsyncStorage('cache-student-user').getAllKeys();
}

async function renderCachedHome() {
  server.setResponse('get', '/due-activities', buildPage([buildDueActivity()]));
  await renderApp('student');
  await waitFor(async () => expect(await listCacheKeys()).not.toEqual([]));
}

async function signOut() {
  await pressControl('tab', 'Settings');
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

it('shows cached content under a banner after an offline restart', async () => {
  await renderCachedHome();
  await screen.unmountAsync();
  server.reset();
  await setOnline(false);

  await renderApp();

  expect(await screen.findByText('Halves and quarters')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

it("deletes the user's cache on sign-out", async () => {
  await renderCachedHome();

  await signOut();

  expect(await listCacheKeys()).toEqual([]);
});

it('reloads a screen whose first request preceded the sending of queued work', async () => {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment(),
  );
  await renderCachedHome();
  await pressButton(/Halves and quarters/);
  await pressButton('Done');
  await signOut();
  const [firstRequest, firstResponse] = [createDeferred(), createDeferred()];
  server.setResponse('get', '/due-activities', () => {
    firstRequest.resolve();
    return firstResponse.promise;
  });
  server.setResponse('put', PROGRESS_ROUTE, async () => {
    await firstRequest.promise;
    server.setResponse('get', '/due-activities', buildPage([]));
  });
  await act(async () => startSession(buildSignInResult('student')));

  await act(async () => firstResponse.resolve(buildPage([buildDueActivity()])));

  expect(await screen.findByText('All caught up.')).toBeOnTheScreen();
});

it('revokes the token of an offline sign-out after reconnecting', async () => {
  await renderApp('student');
  await setOnline(false);
  await signOut();

  await setOnline(true);

  expect(server.listRequests('post', '/auth/sign-out')).toMatchObject([
    { headers: { Authorization: 'Bearer student-token' } },
  ]);
});

it('returns to sign-in after a 401', async () => {
  server.setError('get', '/due-activities', 401, 'unauthenticated');

  await renderApp('student');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

it('reloads the memberships when the server ends the socket', async () => {
  await renderApp('teacher');
  server.setResponse(
    'post',
    '/auth/renew',
    buildSignInResult('teacher', { memberships: [] }),
  );

  await act(async () => socketServer.disconnectClients());

  expect(
    await screen.findByText('Your account is not linked to a school yet.'),
  ).toBeOnTheScreen();
});

it('attaches only the user id and role to crash reports', async () => {
  const { platform } = await renderApp('teacher');

  expect(platform.crashReporter.setUser).toHaveBeenLastCalledWith({
    id: 'teacher-user',
    role: 'teacher',
  });
});

it('rechecks the connection on a return from the background', async () => {
  await renderApp();
  const [, handleChange] = jest
    .mocked(AppState.addEventListener)
    .mock.calls.find(([event]) => event === 'change');

  await act(async () => handleChange('active'));

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it('rechecks the connection when the socket drops', async () => {
  await renderApp('student');
  jest.mocked(NetInfo.refresh).mockClear();

  await act(async () => socketServer.setReachable(false));

  expect(NetInfo.refresh).toHaveBeenCalled();
});

it("applies the chosen appearance to the system's views", async () => {
  const { platform } = await renderApp();

  await act(async () => usePreferencesStore.setState({ appearance: 'dark' }));

  expect(platform.setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('renewal', () => {
  async function launchApp() {
    await renderApp('student');
    await screen.findByRole('tab', { name: 'Home' });
    server.clearRequests();
  }

  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T18:29:00Z'));
    server.setResponse('post', '/auth/renew', buildSignInResult('student'));
  });

  afterEach(() => jest.mocked(Date.now).mockRestore());

  it('is not repeated on a return from the background in the same period', async () => {
    await launchApp();

    await returnFromBackground();

    expect(server.listRequests('post', '/auth/renew')).toEqual([]);
  });

  it("is repeated on a return from the background after the school's midnight", async () => {
    await launchApp();
    jest.mocked(Date.now).mockReturnValue(Date.parse('2027-01-11T18:30:00Z'));

    await returnFromBackground();

    expect(server.listRequests('post', '/auth/renew')).toHaveLength(1);
  });

  it('is retried on reconnecting after a failure', async () => {
    server.reset();
    await setOnline(false);
    await launchApp();

    await setOnline(true);

    expect(server.listRequests('post', '/auth/renew')).toHaveLength(1);
  });
});
