import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildAssignment } from '../../../test/builders/assignments';
import { buildClass } from '../../../test/builders/classes';
import { buildActivity } from '../../../test/builders/plans';
import { pressButton, renderScreen } from '../../../test/render';
import { server } from '../../../test/server';

const DATES_ROUTE = '/assignments/{assignment_id}/dates';

function buildStudentProgress(displayName: string, percent: number) {
  return {
    student: { id: displayName, displayName },
    completionPercent: percent === 100 ? 100 : 0,
    percentByActivity: { 'activity-1': percent },
  };
}

beforeEach(async () => {
  server.setResponse('get', '/assignments/{assignment_id}/report', {
    assignment: buildAssignment(),
    schoolClass: buildClass(),
    completionPercent: 50,
    activities: [buildActivity({ type: 'video', title: 'Proof' })],
    students: [
      buildStudentProgress('Anaya Rao', 100),
      buildStudentProgress('Dev Kumar', 40),
    ],
  });
  await renderScreen('teacher', 'AssignmentReport', {
    assignmentId: 'assignment-1',
  });
});

it('lists only the students who have not done an activity', async () => {
  await pressButton(/Proof/);

  expect(
    within(screen.getByLabelText('Proof')).getByRole('group'),
  ).toHaveTextContent(/Dev Kumar.*40% watched/);
});

it('keeps the due time when the due date is changed', async () => {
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
