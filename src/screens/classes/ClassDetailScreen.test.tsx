import { act, screen } from '@testing-library/react-native';

import { buildDueActivity } from '../../../test/builders/assignments';
import { buildClass } from '../../../test/builders/classes';
import { buildPage } from '../../../test/builders/pages';
import { buildActivity } from '../../../test/builders/plans';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import { socketServer } from '../../../test/socketServer';
import type { StudentCompletion } from '../../services/api/schema';

const COMPLETION_ROUTE = '/classes/{class_id}/completion';

function buildStudent(
  displayName: string,
  completionPercent: number | null = 50,
) {
  return { student: { id: displayName, displayName }, completionPercent };
}

function setStudents(students: StudentCompletion[]) {
  server.setResponse('get', COMPLETION_ROUTE, {
    schoolClass: buildClass(),
    completionPercent: null,
    assignments: [],
    students,
  });
}

function openClass() {
  return renderScreen('teacher', 'ClassDetail', { classId: 'class-1' });
}

it.each([
  [33.3, '33%'],
  [null, '–'],
])(
  "shows a student's completion of %s as %s",
  async (completionPercent, expectedText) => {
    setStudents([buildStudent('Anaya Rao', completionPercent)]);

    await openClass();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows a completion that arrives while the class is open', async () => {
  setStudents([buildStudent('Anaya Rao', 0)]);
  await openClass();
  await screen.findByText('0%');
  setStudents([buildStudent('Anaya Rao', 100)]);

  await act(async () =>
    socketServer.emitEvent('completion:change', { classId: 'class-1' }),
  );

  expect(await screen.findByText('100%')).toBeOnTheScreen();
});

it("opens a student's incomplete home activities", async () => {
  setStudents([buildStudent('Anaya Rao')]);
  server.setResponse(
    'get',
    '/classes/{class_id}/students/{student_id}/due-activities',
    buildPage([
      buildDueActivity({ activity: buildActivity({ title: 'Proof' }) }),
    ]),
  );
  await openClass();

  await pressButton(/Anaya Rao/);

  expect(await screen.findByText('Proof')).toBeOnTheScreen();
});

it('does not mount the students far below the viewport', async () => {
  setStudents(
    Array.from({ length: 60 }, (_, index) =>
      buildStudent(`Student ${index + 1}`),
    ),
  );

  await openClass();

  await screen.findByText('Student 1');
  expect(screen.queryByText('Student 60')).toBeNull();
});

it('omits Before class until a plan is assigned', async () => {
  setStudents([]);

  await openClass();

  await screen.findByText('Nothing assigned yet');
  expect(screen.queryByText('Before class')).toBeNull();
});

it('says that the class has no students', async () => {
  setStudents([]);

  await openClass();

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

it('says "Not allowed" for the class of another teacher', async () => {
  server.setError('get', COMPLETION_ROUTE, 403, 'forbidden');

  await openClass();

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('loads the class on Retry after a failure', async () => {
  await openClass();
  await screen.findByText("That didn't load");
  setStudents([buildStudent('Anaya Rao')]);

  await pressButton('Retry');

  expect(await screen.findByText('Anaya Rao')).toBeOnTheScreen();
});

it('says that an uncached class is not available offline', async () => {
  await setOnline(false);

  await openClass();

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});
