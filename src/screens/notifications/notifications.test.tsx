import { act, screen } from '@testing-library/react-native';

import { buildClass } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import {
  pressButton,
  pressControl,
  renderScreen,
  renderTab,
  setOnline,
} from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';

const NOTIFICATION = {
  id: 'notification-0',
  kind: 'workAssigned',
  subjectId: 'assignment-1',
  subjectTitle: 'Fractions',
  sourceName: 'Maths 8A',
  createdAt: '2020-01-06T09:00:00Z',
  readAt: null,
};

function setInbox(...readTimes: (string | null)[]) {
  const notifications = readTimes.map((readAt, index) => ({
    ...NOTIFICATION,
    id: `notification-${index}`,
    readAt,
  }));
  server.setResponse('get', '/notifications', {
    ...buildPage(notifications),
    unreadCount: readTimes.filter(readAt => !readAt).length,
  });
}

it('updates the unread count when a notification arrives', async () => {
  setInbox(null);
  await renderTab('student', 'Home');
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  setInbox(null, null);

  await act(async () =>
    socketServer.emitEvent('notification:new', { kind: 'workAssigned' }),
  );

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 unread' }),
  ).toBeOnTheScreen();
});

it('shows guidance in an empty inbox', async () => {
  setInbox();

  await renderScreen('student', 'Inbox');

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

it('shows a skeleton while the inbox loads', async () => {
  server.setResponse('get', '/notifications', () => new Promise(() => {}));

  await renderScreen('student', 'Inbox');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

it('loads the inbox on Retry after a failure', async () => {
  server.setError('get', '/notifications', 500, 'internal_error');
  await renderScreen('student', 'Inbox');
  await screen.findByText("That didn't load");
  setInbox(null);

  await pressButton('Retry');

  expect(await screen.findByText('New lesson: Fractions')).toBeOnTheScreen();
});

it('keeps the inbox readable offline', async () => {
  setInbox(null);
  await renderScreen('student', 'Inbox');
  await screen.findByText('New lesson: Fractions');

  await setOnline(false);

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('New lesson: Fractions')).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  setInbox(null);
  await renderScreen('student', 'Inbox');

  await pressButton(/^New lesson/);

  expect(server.listRequests('post', '/notifications/read')).toMatchObject([
    { body: { notificationId: NOTIFICATION.id } },
  ]);
});

it('marks all notifications as read', async () => {
  setInbox(null);
  await renderScreen('student', 'Inbox');

  await pressButton('Mark all as read');

  expect(server.listRequests('post', '/notifications/read')).toMatchObject([
    { body: { notificationId: null } },
  ]);
});

it('shows that the session of an old live notification has ended', async () => {
  const schoolClass = buildClass();
  server.setResponse('get', '/notifications', {
    ...buildPage([
      { ...NOTIFICATION, kind: 'liveSession', subjectId: schoolClass.id },
    ]),
    unreadCount: 1,
  });
  server.setResponse('get', '/classes/{class_id}/whiteboard', {
    schoolClass,
    liveSession: null,
    interruptedSession: null,
  });
  await renderScreen('student', 'Inbox');

  await pressButton(/^Live class started/);

  expect(await screen.findByText('Session ended')).toBeOnTheScreen();
});

function setToggles() {
  const items = ['inbox', 'email'].map(channel => ({
    kind: 'planShared',
    channel,
    isEnabled: true,
  }));
  server.setResponse('get', '/notification-toggles', { items });
}

it('restores a toggle whose change the server did not receive', async () => {
  setToggles();
  await renderTab('teacher', 'Settings');

  await pressControl('switch', 'Shared plans');

  await screen.findByText(/Can't connect/);
  expect(screen.getByRole('switch', { name: 'Shared plans' })).toBeChecked();
});

it('turns the e-mail of one kind off', async () => {
  setToggles();
  server.setResponse('patch', '/notification-toggles', undefined);
  await renderTab('teacher', 'Settings');

  await pressControl('tab', 'By e-mail');
  await pressControl('switch', 'Shared plans');

  expect(server.listRequests('patch', '/notification-toggles')[0].body).toEqual(
    { kind: 'planShared', channel: 'email', isEnabled: false },
  );
});
