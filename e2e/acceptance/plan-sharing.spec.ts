import { publishPlan } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a colleague with a view share can read the plan but not edit or duplicate it', async ({
  school,
  openDevice,
}) => {
  await publishPlan(school.teacher, 'Fractions', [
    {
      type: 'preread',
      phase: 'home',
      title: 'Halves',
      body: '<p>Two halves make a whole.</p>',
    },
  ]);
  const owner = await openDevice(school.teacher);
  await owner.getByRole('button', { name: /^Fractions/ }).click();
  await owner.getByRole('button', { name: 'Share' }).click();
  await owner.getByRole('checkbox', { name: school.colleague.name }).click();
  await expect(owner.getByRole('radio', { name: 'View only' })).toBeChecked();
  await owner
    .getByRole('dialog')
    .getByRole('button', { name: 'Share' })
    .click();
  await expect(owner.getByText('Sharing updated')).toBeVisible();

  const colleague = await openDevice(school.colleague);
  const forbiddenActions = colleague.getByRole('button', {
    name: /^(Duplicate|Share|Delete|Publish|Assign to a class)$/,
  });
  await colleague.getByRole('tab', { name: 'Plans', exact: true }).click();
  await colleague.getByRole('tab', { name: 'Shared with me' }).click();
  await expect(
    colleague.getByRole('button', { name: /^Fractions/ }),
  ).toContainText('View only');

  await colleague
    .getByRole('button', { name: 'More actions for Fractions' })
    .click();
  await expect(
    colleague.getByRole('button', { name: 'Preview' }),
  ).toBeVisible();
  await expect(forbiddenActions).toHaveCount(0);
  await colleague.getByRole('button', { name: 'Close' }).click();

  await colleague.getByRole('button', { name: /^Fractions/ }).click();
  await expect(
    colleague.getByRole('button', { name: /^Halves/ }),
  ).toBeVisible();
  await expect(forbiddenActions).toHaveCount(0);
  await expect(colleague.getByRole('textbox')).toHaveCount(0);

  await colleague.getByRole('button', { name: /^Halves/ }).click();
  await expect(colleague.getByText('Two halves make a whole.')).toBeVisible();
});
