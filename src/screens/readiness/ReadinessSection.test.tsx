import { act, screen } from '@testing-library/react-native';

import { buildClassOverview } from '../../../test/builders/classes';
import {
  buildReadiness,
  buildStudentReport,
} from '../../../test/builders/reports';
import { pressButton, renderTab } from '../../../test/render';
import { server } from '../../../test/server';
import { LANDSCAPE_PHONE_WINDOW, setWindowSize } from '../../../test/window';

const REMINDERS_ROUTE = '/assignments/{assignment_id}/reminders';

async function renderHome(readiness = buildReadiness()) {
  const current = { assignment: readiness.assignment, completionPercent: 97 };
  server.setResponse('get', '/classes', {
    items: [buildClassOverview({ current })],
  });
  server.setResponse('get', '/classes/{class_id}/readiness', {
    current: readiness,
  });
  await renderTab('teacher', 'Home');
}

it('counts the students who finished', async () => {
  await renderHome();

  expect(await screen.findByText('30 of 31')).toBeOnTheScreen();
});

it('shows the most missed question', async () => {
  await renderHome();

  expect(
    await screen.findByText('Which side is the hypotenuse?'),
  ).toBeOnTheScreen();
});

it('names the students who have not started', async () => {
  await renderHome();

  await pressButton('1 has not started');

  expect(screen.getByText('Dev Kapoor')).toBeOnTheScreen();
});

it("opens an unfinished student's report", async () => {
  server.setResponse(
    'get',
    '/analytics/students/{student_id}',
    buildStudentReport(),
  );
  await renderHome();
  await pressButton('1 has not started');

  await pressButton('Dev Kapoor');

  expect(await screen.findByText('Lessons and results')).toBeOnTheScreen();
});

it('keeps the list of students open when the phone rotates', async () => {
  await renderHome();
  await pressButton('1 has not started');

  act(() => setWindowSize(LANDSCAPE_PHONE_WINDOW));

  expect(screen.getByText('Dev Kapoor')).toBeOnTheScreen();
});

it('counts the students in progress beside those who have not started', async () => {
  await renderHome(
    buildReadiness({
      inProgress: [{ id: 'student-3', displayName: 'Isha Shah' }],
    }),
  );

  expect(
    await screen.findByRole('button', { name: '1 has not started' }),
  ).toHaveTextContent(/1 is in progress/);
});

it('confirms a sent reminder', async () => {
  server.setResponse('post', REMINDERS_ROUTE, { recipientCount: 1 });
  await renderHome();

  await pressButton('Send a reminder');

  expect(
    await screen.findByText('Reminder sent to 1 student'),
  ).toBeOnTheScreen();
});

it('explains a refused reminder', async () => {
  server.setError('post', REMINDERS_ROUTE, 409, 'reminder_too_soon');
  await renderHome();

  await pressButton('Send a reminder');

  expect(await screen.findByText(/less than an hour ago/)).toBeOnTheScreen();
});

it('offers no reminder when everyone finished', async () => {
  await renderHome(buildReadiness({ finishedCount: 31, notStarted: [] }));

  await screen.findByText('Everyone is ready for class.');
  expect(screen.queryByRole('button', { name: 'Send a reminder' })).toBeNull();
});

it('shows guidance if no student has a home activity', async () => {
  await renderHome(buildReadiness({ studentCount: 0 }));

  expect(await screen.findByText('No homework to check')).toBeOnTheScreen();
});
