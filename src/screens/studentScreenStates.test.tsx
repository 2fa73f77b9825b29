import { screen } from '@testing-library/react-native';

import { buildAttempt, buildResult } from '../../test/builders/assessments';
import { buildStudentAssignment } from '../../test/builders/assignments';
import { buildPage } from '../../test/builders/pages';
import {
  pressButton,
  renderScreen,
  renderTab,
  setOnline,
} from '../../test/render';
import { server } from '../../test/server';

const assignmentId = 'assignment-1';
const submissionId = 'submission-1';

describe.each([
  {
    name: 'Home',
    renderTarget: () => renderTab('student', 'Home'),
    route: '/due-activities',
    response: buildPage([]),
    expectedText: 'All caught up.',
  },
  {
    name: 'Revise',
    renderTarget: () => renderTab('student', 'Revise'),
    route: '/revise',
    response: buildPage([]),
    expectedText: 'Nothing to revise yet',
  },
  {
    name: 'DueActivities',
    renderTarget: () => renderScreen('student', 'DueActivities'),
    route: '/due-activities',
    response: buildPage([]),
    expectedText: 'All caught up.',
  },
  {
    name: 'StudentClass',
    renderTarget: () =>
      renderScreen('student', 'StudentClass', { classId: 'class-1' }),
    route: '/classes/{class_id}/assignments',
    response: buildPage([]),
    expectedText: 'No lessons yet',
  },
  {
    name: 'Assignment',
    renderTarget: () => renderScreen('student', 'Assignment', { assignmentId }),
    route: '/assignments/{assignment_id}',
    response: buildStudentAssignment({ activities: [] }),
    expectedText: 'No activities yet',
  },
  {
    name: 'ActivityViewer',
    renderTarget: () =>
      renderScreen('student', 'ActivityViewer', {
        assignmentId,
        activityId: 'activity-1',
      }),
    route: '/assignments/{assignment_id}',
    response: buildStudentAssignment({ activities: [] }),
    expectedText: 'This activity was removed',
  },
  {
    name: 'Attempt',
    renderTarget: () => renderScreen('student', 'Attempt', { submissionId }),
    route: '/submissions/{submission_id}',
    response: buildAttempt(),
    expectedText: 'Question 1 of 2',
  },
  {
    name: 'ResultList',
    renderTarget: () => renderScreen('student', 'ResultList'),
    route: '/results',
    response: buildPage([]),
    expectedText: 'No results yet',
  },
  {
    name: 'Result',
    renderTarget: () => renderScreen('student', 'Result', { submissionId }),
    route: '/submissions/{submission_id}/result',
    response: buildResult(),
    expectedText: '60.0%',
  },
] as const)('$name', ({ renderTarget, route, response, expectedText }) => {
  it('shows a skeleton while it loads', async () => {
    server.setResponse('get', route, () => new Promise<never>(() => {}));

    await renderTarget();

    expect(
      screen.getAllByRole('progressbar', { name: /^Loading/ })[0],
    ).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    server.setError('get', route, 500, 'internal_error');
    await renderTarget();
    await screen.findByText("That didn't load");
    server.setResponse('get', route, response);

    await pressButton('Retry');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('says that it is offline when nothing is cached', async () => {
    await setOnline(false);

    await renderTarget();

    expect(
      await screen.findByRole('heading', { name: /offline/ }),
    ).toBeVisible();
  });
});
