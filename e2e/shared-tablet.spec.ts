import type { Page, Request } from '@playwright/test';

import type { AccessCodeDetail } from '../src/services/api/schema';
import { assignPlan, createApi, publishPlan } from './support/api';
import { expect, type School, signIn, test } from './support/fixtures';
import { openDeepLink } from './support/links';
import { addMember } from './support/members';
import { goOffline, goOnline } from './support/network';

const PREREAD_TITLE = 'Halves and quarters';

async function assignPreread(school: School) {
  const plan = await publishPlan(school.teacher, 'Fractions', [
    {
      type: 'preread',
      phase: 'home',
      title: PREREAD_TITLE,
      body: '<p>Two quarters make a half.</p>',
    },
  ]);
  await assignPlan(school, plan);
}

async function completePrereadOffline(page: Page) {
  await page.getByRole('button', { name: PREREAD_TITLE }).click();
  await expect(page.getByText('Two quarters make a half.')).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

async function signOut(page: Page) {
  const button = { name: 'Sign out', exact: true };
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', button).click();
  await page.getByRole('dialog').getByRole('button', button).click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEmpty();
}

function isProgressReport(request: Request) {
  return request.url().endsWith('/progress');
}

test("nothing of one student is shown to the next, or sent in the next one's session", async ({
  school,
  openDevice,
}) => {
  await assignPreread(school);
  const page = await openDevice(school.student);
  await completePrereadOffline(page);
  await signOut(page);
  const requests: Request[] = [];
  page.on('request', request => requests.push(request));
  await goOnline(page);

  await test.step('the classmate sees only their own work', async () => {
    await signIn(page, school.classmate);
    await expect(
      page.getByRole('heading', { name: 'Hello, Dev' }),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: PREREAD_TITLE }),
    ).toBeVisible();
    await expect(page.getByText('Anaya')).toHaveCount(0);
    await signOut(page);
  });

  await test.step("every request was the classmate's own", () => {
    const membershipIds = requests.flatMap(
      request => request.headers()['x-membership-id'] ?? [],
    );
    expect(new Set(membershipIds)).toEqual(
      new Set([school.classmate.membershipId]),
    );
    expect(requests.filter(isProgressReport)).toEqual([]);
  });

  await test.step("the unsent work is sent at its owner's next sign-in", async () => {
    const report = page.waitForRequest(isProgressReport);
    await signIn(page, school.student);
    expect((await report).headers()['x-membership-id']).toBe(
      school.student.membershipId,
    );
    await expect(page.getByText('All caught up.')).toBeVisible();
  });
});

test('a scanned card takes over a tablet until its student signs out', async ({
  school,
  openDevice,
}) => {
  const holder = await addMember(school, {
    displayName: 'Kabir Shah',
    email: null,
    role: 'student',
  });
  const card = await createApi(school.manager).get<AccessCodeDetail>(
    `/students/${holder.id}/access-code`,
  );
  const page = await openDevice(school.student);

  await openDeepLink(page, `sunslate://access-codes/${card.data.code}`);
  await page.getByRole('button', { name: 'Sign out and continue' }).click();

  await expect(
    page.getByRole('heading', { name: 'Hello, Kabir' }),
  ).toBeVisible();
  await signOut(page);
});
