import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { followMailedLink } from '../support/links';
import { generateEmail } from '../support/members';

async function createAccount(page: Page) {
  const email = generateEmail();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await followMailedLink(page, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Nikhil Bose');
  await page
    .getByRole('textbox', { name: 'New password' })
    .fill('a long enough password');
  await page.getByRole('button', { name: 'Create account' }).click();
}

test('a new manager completes onboarding and gets an empty Roster', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await createAccount(page);

  await page.getByRole('button', { name: 'Set up a school' }).click();
  await page.getByRole('textbox', { name: 'School name' }).fill('Maple School');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'A single school' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Create school' }).click();

  await expect(
    page.getByRole('tab', { name: 'Roster', selected: true }),
  ).toBeVisible();
  await expect(
    page.getByText('Maple School', { exact: true }).last(),
  ).toBeVisible();
  await expect(page.getByText('Your roster is empty')).toBeVisible();
});
