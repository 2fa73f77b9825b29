import { expect, test } from '../support/fixtures';
import { createHistory } from '../support/history';

test('a teacher with no events in the range has 0 active days', async ({
  school,
  openDevice,
}) => {
  await createHistory(school);
  const page = await openDevice(school.groupManager);
  await page.getByRole('tab', { name: 'Teacher usage' }).click();
  const teacherRow = page.getByRole('group', { name: /^Omar Dsouza/ });
  await expect(teacherRow).toHaveAccessibleName(/Active days 1$/);

  await page.getByRole('button', { name: 'Last 90 days' }).click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();

  await expect(teacherRow).toHaveAccessibleName(/Active days 0$/);
});
