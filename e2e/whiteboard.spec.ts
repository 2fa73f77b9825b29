import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import {
  drawStroke,
  endSession,
  getStrokes,
  getWhiteboard,
  joinSession,
  startSession,
} from './support/whiteboard';

function listPaths(page: Page) {
  return getStrokes(page).evaluateAll(paths =>
    paths.map(path => path.getAttribute('d')),
  );
}

test('strokes drawn while both devices are offline reach the student', async ({
  school,
  openDevice,
}) => {
  const teacherPage = await openDevice(school.teacher);
  const studentPage = await openDevice(school.student);
  await startSession(teacherPage);
  await drawStroke(teacherPage, 0.3);
  await joinSession(studentPage);

  await Promise.all([teacherPage, studentPage].map(goOffline));
  await expect(teacherPage.getByText('Reconnecting…')).toBeVisible();
  await expect(studentPage.getByText('Reconnecting…')).toBeVisible();
  await drawStroke(teacherPage, 0.7);
  await Promise.all([teacherPage, studentPage].map(goOnline));

  await expect(getStrokes(studentPage)).toHaveCount(2);
  expect(await listPaths(studentPage)).toEqual(await listPaths(teacherPage));
});

test('a stroke drawn offline reaches the student after the app restarts', async ({
  school,
  openDevice,
}) => {
  const teacherPage = await openDevice(school.teacher);
  await startSession(teacherPage);
  await goOffline(teacherPage);
  await expect(teacherPage.getByText('Reconnecting…')).toBeVisible();
  await drawStroke(teacherPage);
  await expect(getStrokes(teacherPage)).toHaveCount(1);

  await teacherPage.reload();
  await goOnline(teacherPage);
  await teacherPage.getByRole('button', { name: /^Return/ }).click();

  const studentPage = await openDevice(school.student);
  await joinSession(studentPage);
  await expect(getStrokes(studentPage)).toHaveCount(1);
});

test('every page of an opened session can be browsed after an offline restart', async ({
  school,
  openDevice,
}) => {
  const teacherPage = await openDevice(school.teacher);
  await startSession(teacherPage);
  await drawStroke(teacherPage);
  await teacherPage.getByRole('button', { name: 'New page' }).click();
  await drawStroke(teacherPage, 0.3);
  await drawStroke(teacherPage, 0.7);
  await endSession(teacherPage, 'Right triangles');
  const page = await openDevice(school.student);
  async function openSession() {
    await page.getByRole('tab', { name: 'Revise' }).click();
    await page.getByRole('button', { name: 'Right triangles' }).click();
  }
  await openSession();
  const secondThumbnail = page.getByRole('radio', { name: 'Page 2' });
  await expect(secondThumbnail.getByTestId('stroke')).toHaveCount(2);

  await goOffline(page);
  await page.reload();
  await openSession();
  await secondThumbnail.click();

  await expect(getStrokes(page)).toHaveCount(2);
});

test('a page saved to a new plan opens in the plan editor', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.teacher);
  await startSession(page);
  await drawStroke(page);

  await page.getByRole('button', { name: 'Save to plan' }).click();
  await page.getByRole('radio', { name: 'New plan' }).click();
  await page.getByRole('button', { name: 'Save 1 page' }).click();
  await endSession(page, 'Right triangles');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Maths 8A.*Draft/ }).click();
  await page.getByRole('button', { name: /^Whiteboard, page 1/ }).click();

  await expect(page.getByRole('dialog').getByTestId('stroke')).toHaveCount(1);
});

test('a pinch zooms the page and draws nothing', async ({
  school,
  openDevice,
}) => {
  const page = await openDevice(school.teacher);
  await startSession(page);
  const fitted = (await getWhiteboard(page).boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  const touchAt = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    offsets: number[],
  ) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: fitted.x + fitted.width / 2 + offset,
        y: fitted.y + fitted.height / 2,
      })),
    });

  await touchAt('touchStart', [-20]);
  await touchAt('touchStart', [-20, 20]);
  for (const offset of [40, 60, 90, 120, 150]) {
    await touchAt('touchMove', [-offset, offset]);
  }
  await touchAt('touchEnd', []);

  await expect(
    page.getByRole('button', { name: 'Show the whole page' }),
  ).toBeVisible();
  expect((await getWhiteboard(page).boundingBox())!.width).toBeGreaterThan(
    1.5 * fitted.width,
  );
  await expect(getStrokes(page)).toHaveCount(0);
});
