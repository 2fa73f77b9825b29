import {
  advanceServerClock,
  assignAssessment,
  openAssessment,
  readCell,
  readReview,
  SHORT_QUESTION,
} from '../support/assessments';
import { expect, test } from '../support/fixtures';

test('an idle attempt with a limit of ten minutes is submitted at 10:00', async ({
  school,
  openDevice,
}) => {
  await assignAssessment(school, [SHORT_QUESTION]);
  const page = await openDevice(school.student);
  await openAssessment(page, 'Start quiz');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('hypotenuse');
  const { deadlineAt } = await readReview(school);

  await advanceServerClock(
    school,
    (Date.parse(deadlineAt) - Date.now()) / 1000,
  );
  await page.clock.setSystemTime(deadlineAt);

  await expect(page.getByText("Time's up")).toBeVisible();
  await expect(page.getByText('Your answers were submitted.')).toBeVisible();
  await expect
    .poll(() => readCell(school))
    .toMatchObject({ state: 'graded', percent: 100 });
  const { startedAt, submittedAt, isLate } = await readReview(school);
  expect(isLate).toBe(false);
  expect(Date.parse(submittedAt!) - Date.parse(startedAt)).toBe(600_000);
});
