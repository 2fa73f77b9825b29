import { HOME_PATHS } from '../benchmarks/assessment/homePaths';
import { createApi } from './support/api';
import {
  assignAssessment,
  CHOICE_QUESTION,
  openAssessment,
  SHORT_QUESTION,
  submitAttempt,
} from './support/assessments';
import { expect, signIn, test } from './support/fixtures';
import { recordApiRequests } from './support/network';

// benchmarks/assessment simulates these requests, so a change here needs the same change there.
test('a quiz sends only the requests of its own screens', async ({
  school,
  openDevice,
}) => {
  await assignAssessment(school, [CHOICE_QUESTION, SHORT_QUESTION]);
  // The scheduler announces the assignment later, which would make the open screen refetch.
  await expect
    .poll(
      async () =>
        (await createApi(school.student).get('/notifications')).data.items,
    )
    .toHaveLength(1);
  const page = await openDevice();
  await Promise.all([
    ...HOME_PATHS.map(path => page.waitForResponse(`**${path}*`)),
    signIn(page, school.student),
  ]);
  const requestLines = recordApiRequests(page);

  await openAssessment(page, 'Start quiz');
  await Promise.all([
    page.waitForResponse('**/answers'),
    page.getByRole('radio', { name: '12 m' }).click(),
  ]);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Your answer' }).fill('hypotenuse');
  await submitAttempt(page);
  await expect(page.getByText('Your answers were submitted.')).toBeVisible();
  // The requests of Done follow any that the submitted screen would send.
  await Promise.all([
    page.waitForResponse('**/assessments/*'),
    page.getByRole('button', { name: 'Done' }).click(),
  ]);

  expect(requestLines).toEqual([
    'GET /assignments/:id',
    'GET /assignments/:id/assessments/:id',
    'POST /submissions',
    'PUT /submissions/:id/answers',
    'PUT /submissions/:id/answers',
    'POST /submissions/:id/submit',
    'GET /assignments/:id/assessments/:id',
    'GET /assignments/:id',
  ]);
});
