import { expect, test } from '../support/fixtures';

test('publishing a plan without activities is blocked with a message', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.teacher);
  await page.getByRole('button', { name: 'Create a plan' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fractions');

  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByRole('alert')).toHaveText(
    'Add at least one activity to publish this plan.',
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Fractions/ })).toContainText(
    'Draft',
  );
});
