import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { createHistory } from './support/history';

test('the exported file has the rows of the schools table', async ({
  school,
  openDevice,
}) => {
  await createHistory(school);
  const page = await openDevice(school.groupManager);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'Hillview School,1,40.0,0.0,1\r\nRiverside School,3,80.0,0.0,3',
  );
});

test('a reminder reaches a student who has not started', async ({
  school,
  openDevice,
}) => {
  await createHistory(school);
  const teacherPage = await openDevice(school.teacher);

  await teacherPage.getByRole('button', { name: 'Send a reminder' }).click();

  await expect(
    teacherPage.getByText('Reminder sent to 3 students'),
  ).toBeVisible();
  const studentPage = await openDevice(school.student);
  await studentPage.getByRole('button', { name: /^Notifications/ }).click();
  await expect(studentPage.getByText(/reminder/i)).toBeVisible();
});
