import { screen } from '@testing-library/react-native';

import {
  buildAssessmentOverview,
  buildAttempt,
} from '../../../test/builders/assessments';
import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity } from '../../../test/builders/plans';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import type { AssessmentOverview } from '../../services/api/schema';

async function openStartPage(overrides: Partial<AssessmentOverview> = {}) {
  const activity = buildActivity({ id: 'assessment-1', type: 'assessment' });
  const assignment = buildStudentAssignment({ activities: [activity] });
  server.setResponse('get', '/assignments/{assignment_id}', assignment);
  server.setResponse(
    'get',
    '/assignments/{assignment_id}/assessments/{assessment_id}',
    buildAssessmentOverview(overrides),
  );
  await renderScreen('student', 'ActivityViewer', {
    assignmentId: assignment.id,
    activityId: activity.id,
  });
  await screen.findByText('Maths 8A · Quiz');
}

it('starts an attempt', async () => {
  server.setResponse('post', '/submissions', buildAttempt());
  await openStartPage();

  await pressButton('Start quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeVisible();
});

it('says why the server refused to start an attempt', async () => {
  server.setError('post', '/submissions', 409, 'assessment_closed');
  await openStartPage();

  await pressButton('Start quiz');

  expect(await screen.findByText(/has just closed/)).toBeVisible();
});

it('warns when closing time cuts the attempt short', async () => {
  await openStartPage({ closesAt: '2027-01-11T04:04:00Z' });

  expect(screen.getByText(/get the full time/)).toBeVisible();
});

it('needs a connection to start', async () => {
  await openStartPage();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Start quiz' })).toBeDisabled();
});

it('states the time limit', async () => {
  await openStartPage();

  expect(screen.getByText('You have 10 minutes')).toBeVisible();
});

it('offers to finish the assignment after the last attempt', async () => {
  await openStartPage({ availability: 'noAttemptsLeft' });

  await pressButton('Finish');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
});

it('omits the rules after the last attempt', async () => {
  await openStartPage({ availability: 'noAttemptsLeft' });

  expect(screen.queryByText('How it works')).toBeNull();
});

it('offers no start after closing time', async () => {
  await openStartPage({ availability: 'closed' });

  expect(screen.queryByRole('button', { name: 'Start quiz' })).toBeNull();
});
