import { act, screen } from '@testing-library/react-native';

import { buildDueActivity } from '../../../test/builders/assignments';
import { buildPage } from '../../../test/builders/pages';
import { advanceDeviceClock } from '../../../test/clock';
import {
  pressControl,
  renderScreen,
  renderTab,
  returnFromBackground,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';

function setDueActivity(title: string) {
  const dueActivity = buildDueActivity();
  dueActivity.activity.title = title;
  server.setResponse('get', '/due-activities', buildPage([dueActivity]));
}

function listHomeRequests() {
  return server.listRequests('get', '/due-activities');
}

/** Leaves Home mounted behind Settings, and clears the recorded requests. */
async function leaveHome() {
  await pressControl('tab', 'Settings');
  server.reset();
}

async function loadAndLeaveHome() {
  setDueActivity('Fractions');
  await renderTab('student', 'Home');
  await screen.findByText('Fractions');
  await leaveHome();
}

async function reconnectDevice() {
  await setOnline(false);
  await setOnline(true);
}

async function emitNotification() {
  await act(async () => socketServer.emitEvent('notification:new'));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['a reconnection', reconnectDevice],
  ['a return from the background', returnFromBackground],
  ['a notification', emitNotification],
])('does not refetch an unfocused screen after %s', async (_, triggerEvent) => {
  await loadAndLeaveHome();
  advanceDeviceClock(1);

  await triggerEvent();

  expect(listHomeRequests()).toEqual([]);
});

it('does not fetch a screen that is mounted under another', async () => {
  await renderScreen('student', 'Downloads');

  await screen.findByRole('heading', { name: 'Downloads' });

  expect(listHomeRequests()).toEqual([]);
});

it('does not resume the paused retry of an unfocused screen', async () => {
  await setOnline(false);
  await renderTab('student', 'Home');
  await screen.findByRole('button', { name: 'Retry' });
  await leaveHome();

  await setOnline(true);

  expect(listHomeRequests()).toEqual([]);
});

it('fetches once when the user returns', async () => {
  await loadAndLeaveHome();
  setDueActivity('Decimals');

  await pressControl('tab', 'Home');

  expect(await screen.findByText('Decimals')).toBeVisible();
  expect(listHomeRequests()).toHaveLength(1);
});

it('shows the previous data when the user returns offline', async () => {
  await loadAndLeaveHome();
  await setOnline(false);

  await pressControl('tab', 'Home');

  expect(screen.getByText('Fractions')).toBeVisible();
});
