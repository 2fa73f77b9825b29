import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { E2E_MAILBOX_DIRECTORY } from './addresses';

/** Waits for the SMTP sink to receive a message for `email`, and returns the message's link. */
export async function readMailedLink(email: string) {
  const readText = () =>
    readFileSync(`${E2E_MAILBOX_DIRECTORY}/${email}.txt`, 'utf8');
  await expect(() => expect(readText()).toContain('/links/')).toPass();
  return /http\S+/.exec(readText())![0];
}

/** Hands `url` to the app as the operating system does, starting the app if it is not running. */
export async function openDeepLink(page: Page, url: string) {
  await page.goto(`/#${url}`);
}

/** Opens the page of the link that was mailed to `email`, and follows its "Open Sunslate". */
export async function followMailedLink(page: Page, email: string) {
  await page.goto(await readMailedLink(email));
  const url = await page
    .getByRole('link', { name: 'Open Sunslate' })
    .getAttribute('href');
  await openDeepLink(page, url!);
}
