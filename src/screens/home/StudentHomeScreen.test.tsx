import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  buildAssessmentOverview,
  buildAttempt,
} from '../../../test/builders/assessments';
import {
  buildAssignment,
  buildDueActivity,
  buildStudentAssignment,
} from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity } from '../../../test/builders/plans';
import { advanceDeviceClock } from '../../../test/clock';
import { pressButton, renderTab, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';

const PAST_DUE_AT = '2020-01-08T18:29:00Z';

async function renderHome(dueActivities) {
  server.setResponse('get', '/due-activities', buildPage(dueActivities));
  await renderTab('student', 'Home');
}

function buildDueActivities(titles: string[], dueAt = '2099-01-08T18:29:00Z') {
  return titles.map(title =>
    buildDueActivity({ activity: buildActivity({ id: title, title }), dueAt }),
  );
}

afterEach(() => jest.restoreAllMocks());

it('says "All caught up." when nothing is due', async () => {
  await renderHome([]);

  expect(await screen.findByText('All caught up.')).toBeOnTheScreen();
});

it('shows the time left in a partly watched video', async () => {
  await renderHome([
    buildDueActivity({
      activity: buildActivity({ type: 'video', durationSec: 360 }),
      percent: 50,
    }),
  ]);

  expect(
    await screen.findByText('Maths · Video · 3 min left'),
  ).toBeOnTheScreen();
});

it('marks work after its due time as overdue', async () => {
  await renderHome([buildDueActivity({ dueAt: PAST_DUE_AT })]);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

it('shows upcoming work however much is overdue', async () => {
  await renderHome([
    ...buildDueActivities(['First', 'Second', 'Third'], PAST_DUE_AT),
    ...buildDueActivities(['Upcoming']),
  ]);

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});

it('shows only the latest overdue activity when upcoming ones fill the list', async () => {
  await renderHome([
    ...buildDueActivities(['Oldest', 'Latest'], PAST_DUE_AT),
    ...buildDueActivities(['First', 'Second', 'Third']),
  ]);

  expect(await screen.findByText('Latest')).toBeOnTheScreen();
  expect(screen.queryByText('Oldest')).toBeNull();
});

it('updates the date on a return from the background', async () => {
  await renderHome([]);
  await screen.findByText('All caught up.');
  await act(async () => focusManager.setFocused(false));
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-08T04:00:00Z'));

  await act(async () => focusManager.setFocused(true));

  expect(screen.getByText('Thursday, 8 January')).toBeOnTheScreen();
});

it('lists the rest of the due activities under See all', async () => {
  await renderHome(buildDueActivities(['First', 'Second', 'Third', 'Fourth']));
  await screen.findByText('First');
  expect(screen.queryByText('Fourth')).toBeNull();

  await pressButton('See all');

  expect(await screen.findByText('Fourth')).toBeOnTheScreen();
});

it("counts work done offline in the assignment's completion", async () => {
  const current = { assignment: buildAssignment(), completionPercent: 0 };
  server.setResponse('get', '/classes', {
    items: [buildClassOverview({ current })],
  });
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment(),
  );
  await renderHome([buildDueActivity()]);
  await pressButton(/Halves and quarters/);
  await screen.findByText('Two quarters make a half.');
  server.reset();
  await setOnline(false);

  await pressButton('Done');

  expect(
    await screen.findByRole('button', { name: /Fractions/ }),
  ).toHaveTextContent(/100%/);
});

it('removes a quiz from Due soon when its time runs out offline', async () => {
  const activity = buildActivity({ id: 'assessment-1', type: 'assessment' });
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment({ activities: [activity] }),
  );
  server.setResponse(
    'get',
    '/assignments/{assignment_id}/assessments/{assessment_id}',
    buildAssessmentOverview(),
  );
  server.setResponse('post', '/submissions', buildAttempt());
  await renderHome([buildDueActivity({ activity })]);
  await pressButton(/Halves and quarters/);
  await pressButton('Start quiz');
  await screen.findByRole('timer');
  server.reset();
  await setOnline(false);

  advanceDeviceClock(11);
  await pressButton('Done');
  await pressButton('Finish');

  expect(await screen.findByText('All caught up.')).toBeVisible();
});

it('asks for the live sessions once, when the socket has connected', async () => {
  server.setResponse('get', '/live-whiteboard-sessions', { items: [] });
  socketServer.setReachable(false);
  await renderHome([]);
  await screen.findByText('All caught up.');

  await act(async () => socketServer.setReachable(true));

  expect(server.listRequests('get', '/live-whiteboard-sessions')).toHaveLength(
    1,
  );
});
