import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildGradebook } from '../../../test/builders/assessments';
import { buildAssignment } from '../../../test/builders/assignments';
import { buildClass } from '../../../test/builders/classes';
import { buildActivity } from '../../../test/builders/plans';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import type { StudentProgress } from '../../services/api/schema';

const DATES_ROUTE = '/assignments/{assignment_id}/dates';

function buildStudentProgress(displayName: string, percent: number) {
  return {
    student: { id: displayName, displayName },
    completionPercent: percent === 100 ? 100 : 0,
    percentByActivity: { 'activity-1': percent },
  };
}

function setReportResponse(...otherStudents: StudentProgress[]) {
  server.setResponse('get', '/assignments/{assignment_id}/report', {
    assignment: buildAssignment(),
    schoolClass: buildClass(),
    completionPercent: 50,
    activities: [
      buildActivity({ type: 'video', title: 'Proof' }),
      buildActivity({ id: 'assessment-1', type: 'assessment' }),
    ],
    students: [
      buildStudentProgress('Anaya Rao', 100),
      buildStudentProgress('Dev Kumar', 40),
      ...otherStudents,
    ],
  });
}

function renderReport() {
  return renderScreen('teacher', 'AssignmentReport', {
    assignmentId: 'assignment-1',
  });
}

function openReport() {
  setReportResponse();
  return renderReport();
}

it('lists only the students who have not done an activity', async () => {
  await openReport();
  await pressButton(/Proof/);

  expect(
    within(screen.getByLabelText('Proof')).getByRole('group'),
  ).toHaveTextContent(/Dev Kumar.*40% watched/);
});

it.each(['1 of 2 done', '1 of 2 finished'])(
  'leaves an exempt student out of "%s"',
  async expectedText => {
    setReportResponse({
      student: { id: 'new-student', displayName: 'Zoya Khan' },
      completionPercent: null,
      percentByActivity: {},
    });

    await renderReport();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('keeps the due time when the due date is changed', async () => {
  await openReport();
  server.setResponse('put', DATES_ROUTE, buildAssignment());
  await pressButton('Change dates');
  await pressButton(/^Homework due/);
  fireEvent.changeText(screen.getByLabelText('Date picker'), '2099-03-03');

  await pressButton('Save');

  await screen.findByText('Dates changed');
  expect(server.listRequests('put', DATES_ROUTE)[0].body).toEqual({
    startDate: '2020-01-06',
    dueAt: '2099-03-03T18:29:00.000Z',
  });
});

it("leads to the gradebook of the assignment's assessment", async () => {
  server.setResponse(
    'get',
    '/classes/{class_id}/gradebook',
    buildGradebook([{}]),
  );
  await openReport();

  await pressButton('Gradebook');

  expect(await screen.findByText('Right triangles')).toBeOnTheScreen();
});

it('loads the report on Retry after a failure', async () => {
  await renderReport();
  await screen.findByText("That didn't load");
  setReportResponse();

  await pressButton('Retry');

  expect(await screen.findByText('1 of 2 finished')).toBeOnTheScreen();
});

it('says that an uncached report is not available offline', async () => {
  await setOnline(false);

  await renderReport();

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});
