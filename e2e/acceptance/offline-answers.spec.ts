import {
  assignAssessment,
  CHOICE_QUESTION,
  openAssessment,
  readReview,
  SHORT_QUESTION,
  submitAttempt,
} from '../support/assessments';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/network';

test('answers given offline survive a restart and are submitted on reconnecting', async ({
  school,
  openDevice,
}) => {
  await assignAssessment(school, [SHORT_QUESTION, CHOICE_QUESTION]);
  const page = await openDevice(school.student);
  await openAssessment(page, 'Start quiz');

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Hypotenuse');
  await expect(page.getByText('Saved on device')).toBeVisible();
  await page.reload();
  await openAssessment(page, 'Continue quiz');
  await page.getByRole('radio', { name: '12 m' }).click();
  await submitAttempt(page);
  await expect(
    page.getByText('Your answers are safe on this device.'),
  ).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Your answers were submitted.')).toBeVisible();
  expect(await readReview(school)).toMatchObject({
    status: 'graded',
    totalScore: 3,
    isLate: false,
  });
});
