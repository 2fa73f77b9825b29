import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildStudentAssignment,
} from '../../../test/builders/assignments';
import { buildClassOverview } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { pressButton, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';
import {
  PHONE_WINDOW,
  setWindowSize,
  TABLET_WINDOW,
} from '../../../test/window';

async function renderClass() {
  const timetable = [
    { weekday: 1, startTime: '09:00:00', endTime: '09:45:00' },
    { weekday: 1, startTime: '14:00:00', endTime: '14:45:00' },
  ];
  server.setResponse('get', '/classes', {
    items: [buildClassOverview({ timetable })],
  });
  server.setResponse(
    'get',
    '/classes/{class_id}/assignments',
    buildPage([
      { assignment: buildAssignment(), completedCount: 1, requiredCount: 3 },
    ]),
  );
  await renderScreen('student', 'StudentClass', { classId: 'class-1' });
}

it("shows each assignment's progress", async () => {
  await renderClass();

  expect(
    await screen.findByRole('button', { name: /Fractions/ }),
  ).toHaveTextContent(/1 of 3 done/);
});

it('opens an assignment', async () => {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment(),
  );
  await renderClass();

  await pressButton(/Fractions/);

  expect(await screen.findByText('Halves and quarters')).toBeVisible();
});

describe.each([PHONE_WINDOW, TABLET_WINDOW])('at a width of $width', size => {
  beforeEach(() => setWindowSize(size));

  it('groups the timetable by weekday', async () => {
    await renderClass();

    expect(
      await screen.findByRole('group', { name: /^Mon/ }),
    ).toHaveTextContent('Mon09:0014:00');
  });

  it('names the teacher', async () => {
    await renderClass();

    expect(await screen.findByText(/Meera Iyer/)).toBeVisible();
  });
});
