import { VIDEO_PATH } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a plan with a home video and a class pre-read is listed as published', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.teacher);
  const sheet = page.getByRole('dialog');
  await page.getByRole('tab', { name: 'Plans', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: 'No plans yet — create your first' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Create a plan' }).click();
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill("Pythagoras' theorem");

  await page.getByRole('button', { name: 'Video', exact: true }).click();
  await sheet
    .getByRole('textbox', { name: 'Activity title' })
    .fill('Why it works');
  const fileChooser = page.waitForEvent('filechooser');
  await sheet.getByRole('button', { name: 'Library' }).click();
  await (await fileChooser).setFiles(VIDEO_PATH);
  await expect(sheet.getByText('Uploaded')).toBeVisible();
  await sheet.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Pre-read', exact: true }).click();
  await sheet
    .getByRole('textbox', { name: 'Activity title' })
    .fill('Square roots');
  await sheet.getByRole('radio', { name: 'Class' }).click();
  await sheet
    .getByRole('group', { name: 'Text' })
    .locator('[contenteditable]')
    .fill('Roots undo squares.');
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('1 at home · 1 in class')).toBeVisible();

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await sheet.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Plan published')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: /^Pythagoras' theorem/ }),
  ).toContainText('Published');
});
