import { expect, type Page } from '@playwright/test';

export function getWhiteboard(page: Page) {
  return page.getByRole('img', { name: 'Whiteboard' });
}

export function getStrokes(page: Page) {
  return getWhiteboard(page).getByTestId('stroke');
}

export async function startSession(teacherPage: Page) {
  await teacherPage.getByRole('button', { name: 'Maths 8A' }).click();
  await teacherPage
    .getByRole('button', { name: 'Start live whiteboard' })
    .click();
  await expect(
    teacherPage.getByRole('button', { name: '0 of 2' }),
  ).toBeVisible();
}

export async function joinSession(studentPage: Page) {
  await studentPage.getByRole('button', { name: 'Join class' }).click();
  await expect(getWhiteboard(studentPage)).toBeVisible();
  await expect(studentPage.getByText('Connecting…')).toBeHidden();
}

export async function endSession(teacherPage: Page, title: string) {
  await teacherPage.getByRole('button', { name: 'End session' }).click();
  const dialog = teacherPage.getByRole('dialog');
  await dialog.getByRole('textbox').fill(title);
  await dialog.getByRole('button', { name: 'End session' }).click();
  await expect(
    teacherPage.getByRole('button', { name: 'Start live whiteboard' }),
  ).toBeVisible();
}

/** Draws a horizontal line at `heightFraction` of the page, and leaves the pointer down. */
export async function beginStroke(page: Page, heightFraction = 0.5) {
  const { x, y, width, height } = (await getWhiteboard(page).boundingBox())!;
  await page.mouse.move(x + 0.2 * width, y + heightFraction * height);
  await page.mouse.down();
  await page.mouse.move(x + 0.8 * width, y + heightFraction * height, {
    steps: 6,
  });
}

export async function drawStroke(page: Page, heightFraction?: number) {
  await beginStroke(page, heightFraction);
  await page.mouse.up();
}
