import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { getE2eAddresses } from './addresses';

export interface Member {
  membershipId: string;
  name: string;
  email: string;
  password: string;
  token: string;
}

type MemberKey =
  | 'teacher'
  | 'colleague'
  | 'student'
  | 'classmate'
  | 'manager'
  | 'groupManager'
  | 'viewer';

export interface School extends Record<MemberKey, Member> {
  schoolId: string;
  classId: string;
}

interface Fixtures {
  /** A new organisation, so that tests run in parallel without sharing data. */
  school: School;
  /** Opens the app on a new device and signs `member` in. An uncaught error fails the test. */
  openDevice: (member?: Member) => Promise<Page>;
}

export async function signIn(
  page: Page,
  { email, password }: Pick<Member, 'email' | 'password'>,
) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const test = base.extend<Fixtures>({
  school: async ({ request }, provide) => {
    const response = await request.post(
      `${getE2eAddresses().serverUrl}/e2e/schools`,
      { failOnStatusCode: true },
    );
    await provide((await response.json()) as School);
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async member => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto('/');
      if (member) {
        await signIn(page, member);
        await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
