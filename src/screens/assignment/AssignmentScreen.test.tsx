import { screen } from '@testing-library/react-native';

import {
  buildAssessmentOverview,
  buildAttempt,
  buildQuestion,
} from '../../../test/builders/assessments';
import { buildStudentAssignment } from '../../../test/builders/assignments';
import { buildActivity } from '../../../test/builders/plans';
import { buildProgress } from '../../../test/builders/progress';
import { pressButton, renderScreen, setOnline } from '../../../test/render';
import { server } from '../../../test/server';
import type { StudentAssignment } from '../../services/api/schema';

const preread = buildActivity();
const assessment = buildActivity({ id: 'assessment-1', type: 'assessment' });

async function renderAssignment(overrides: Partial<StudentAssignment>) {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}',
    buildStudentAssignment(overrides),
  );
  await renderScreen('student', 'Assignment', { assignmentId: 'assignment-1' });
}

async function startAttempt() {
  server.setResponse(
    'get',
    '/assignments/{assignment_id}/assessments/{assessment_id}',
    buildAssessmentOverview(),
  );
  server.setResponse(
    'post',
    '/submissions',
    buildAttempt({ questions: [buildQuestion()] }),
  );
  await pressButton('Start lesson');
  await pressButton('Start quiz');
  await screen.findByRole('timer');
}

it('continues with the first incomplete home activity', async () => {
  await renderAssignment({
    activities: [
      preread,
      buildActivity({ id: 'activity-2', phase: 'class' }),
      buildActivity({ id: 'activity-3', title: 'Thirds' }),
    ],
    progress: [buildProgress()],
  });

  await pressButton('Continue');

  expect(await screen.findByRole('heading', { name: 'Thirds' })).toBeVisible();
});

it('does not count an exempt activity', async () => {
  await renderAssignment({
    activities: [preread, assessment],
    exemptActivityIds: [assessment.id],
  });

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});

it('explains an assignment that was due before the enrolment', async () => {
  await renderAssignment({ exemptActivityIds: [preread.id] });

  expect(await screen.findByText(/due before you joined/)).toBeVisible();
});

it('opens a stored assignment that lacks exemptActivityIds', async () => {
  await renderAssignment({ exemptActivityIds: undefined });

  expect(await screen.findByText('0 of 1 done')).toBeVisible();
});

it('counts an assessment that was submitted offline', async () => {
  await renderAssignment({ activities: [assessment] });
  await startAttempt();
  server.reset();
  await setOnline(false);

  await pressButton('Submit');
  await pressButton('Submit now');
  await pressButton('Done');
  await pressButton('Finish');

  expect(await screen.findByText('1 of 1 done')).toBeVisible();
});
