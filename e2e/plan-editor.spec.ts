import type { PlanDetail } from '../src/services/api/schema';
import { createApi, publishPlan } from './support/api';
import { expect, type Member, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

/** Publishes a plan with two activities, and returns a function that fetches it. */
async function arrangePlan(teacher: Member) {
  const { id } = await publishPlan(
    teacher,
    'Fractions',
    ['Halves', 'Quarters'].map(title => ({
      type: 'preread',
      phase: 'home',
      title,
      body: `<p>${title}</p>`,
    })),
  );
  return async () =>
    (await createApi(teacher).get<PlanDetail>(`/plans/${id}`)).data;
}

test('a plan created offline survives a restart and syncs on reconnect', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.teacher);
  await page.getByRole('button', { name: 'Create a plan' }).click();
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Decimals');
  await expect(page.getByText('Saved on device')).toBeVisible();

  await page.reload();
  await expect(
    page.getByRole('button', { name: /^Decimals Saved on this device/ }),
  ).toBeVisible();
  await goOnline(page);

  await expect(
    page.getByRole('button', { name: /^Decimals .*Draft/ }),
  ).toBeVisible();
});

test('dragging an activity saves the new order', async ({
  school,
  openDevice,
}) => {
  const fetchPlan = await arrangePlan(school.teacher);
  const page = await openDevice(school.teacher);
  const handles = page.getByTestId('drag-handle');
  await page.getByRole('button', { name: /^Fractions/ }).click();
  await page
    .getByRole('heading', { name: 'Add an activity' })
    .scrollIntoViewIfNeeded();

  await handles.first().dragTo(handles.last(), { steps: 40 });

  await expect.poll(fetchPlan).toMatchObject({
    activities: [{ title: 'Quarters' }, { title: 'Halves' }],
  });
});

test('the toolbar turns selected text into a link', async ({
  school,
  openDevice,
}) => {
  const fetchPlan = await arrangePlan(school.teacher);
  const page = await openDevice(school.teacher);
  await page.getByRole('button', { name: /^Fractions/ }).click();
  await page.locator('[contenteditable]').fill('Fraction wall');
  await page.keyboard.press('ControlOrMeta+a');

  await page.getByRole('button', { name: 'Add link' }).click();
  await page
    .getByRole('textbox', { name: 'Web address' })
    .fill('example.org/wall');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(fetchPlan).toMatchObject({
    objectives: '<p><a href="https://example.org/wall">Fraction wall</a></p>',
  });
});
