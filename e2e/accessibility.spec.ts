import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createHistory } from './support/history';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const CASES = [
  { role: 'student', tabs: ['Home', 'Classes', 'Revise', 'Settings'] },
  { role: 'teacher', tabs: ['Home', 'Classes', 'Plans', 'Insights'] },
  { role: 'manager', tabs: ['Roster', 'Settings'] },
  { role: 'groupManager', tabs: ['Dashboard', 'Schools'] },
  { role: 'viewer', tabs: ['Dashboard'] },
] as const;

async function listViolations(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const { role, tabs } of CASES) {
  test(`the ${role}'s main screens have no WCAG AA violation`, async ({
    school,
    openDevice,
  }) => {
    await createHistory(school);
    const page = await openDevice(school[role]);

    for (const name of tabs) {
      await page.getByRole('tab', { name, exact: true }).click();

      expect.soft(await listViolations(page), name).toEqual([]);
    }
  });
}
