import { expect, test } from '../support/fixtures';

const CSV_TEXT = `name,email,role,classCode
Kabir Shah,kabir@import.example,student,8A
Nisha Verma,nisha@import.example,teacher,8A
Omar Ali,omar@import.example,gardener,8A
`;

test('a file with one bad role flags that row and invites the other two', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.manager);
  await page.getByRole('tab', { name: 'Roster' }).click();
  await page.getByRole('button', { name: 'Import people' }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV_TEXT),
  });

  await expect(page.getByRole('tab', { name: 'Errors · 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Line 4/ })).toContainText(
    "“gardener” isn't a role.",
  );

  await page.getByRole('button', { name: 'Import 2 people' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Invited' }).click();

  await expect(page.getByRole('button', { name: /Invited$/ })).toHaveText([
    /Kabir Shah/,
    /Nisha Verma/,
  ]);
});
