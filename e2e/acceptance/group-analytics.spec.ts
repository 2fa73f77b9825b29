import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createHistory } from '../support/history';

const READ_ONLY_CONTROL =
  /^(Export|Back|Last 90 days|All |Sort|Maths 8A|Right triangles|Anaya Rao|Dev Kapoor|Isha Shah)/;

async function expectOnlyReadOnlyControls(page: Page) {
  await expect(
    page.getByText('80.0%').filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {
      name: new RegExp(`^(?!${READ_ONLY_CONTROL.source})`),
    }),
  ).toHaveCount(0);
}

test('filtering the dashboard to one school shows only its data', async ({
  school,
  openDevice,
}) => {
  await createHistory(school);
  const page = await openDevice(school.groupManager);
  await expect(page.getByText('60.0%')).toBeVisible();

  await page.getByRole('button', { name: 'All schools' }).click();
  await page.getByRole('radio', { name: 'Hillview School' }).click();

  await expect(
    page.getByRole('button', { name: /^Science 9B.*Average score 40.0%/ }),
  ).toBeVisible();
  await expect(page.getByText(/Riverside|Maths|80.0%|60.0%/)).toHaveCount(0);
});

test('a viewer sees no edit control from the dashboard down to a student', async ({
  school,
  openDevice,
}) => {
  await createHistory(school);

  const page = await openDevice(school.viewer);

  await expect(
    page.getByRole('tab', { name: /Roster|Schools|Plans|Classes/ }),
  ).toHaveCount(0);
  await expectOnlyReadOnlyControls(page);
  await page.getByRole('button', { name: /^Maths 8A/ }).click();
  await expect(page.getByText('Who needs help')).toBeVisible();
  await expectOnlyReadOnlyControls(page);
  await page.getByRole('button', { name: /^Isha Shah At risk/ }).click();
  await expect(page.getByText('Lessons and results')).toBeVisible();
  await expectOnlyReadOnlyControls(page);
});
