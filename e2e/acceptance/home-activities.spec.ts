import type { Page } from '@playwright/test';

import { publishPlan, uploadMedia, VIDEO_PATH } from '../support/api';
import { expect, test } from '../support/fixtures';
import { playVideo } from '../support/viewers';

/** Pauses the playing video once `fraction` of it has been played. */
async function pauseVideoAt(page: Page, fraction: number) {
  await page.locator('video').evaluate(
    (video: HTMLVideoElement, endFraction) =>
      new Promise(resolve => {
        video.addEventListener('timeupdate', () => {
          if (video.currentTime >= video.duration * endFraction) {
            resolve(video.pause());
          }
        });
      }),
    fraction,
  );
}

test("watching 90% of a video completes it and updates the teacher's class", async ({
  school,
  openDevice,
}) => {
  const media = await uploadMedia(school.teacher, VIDEO_PATH);
  await publishPlan(school.teacher, 'Right triangles', [
    { type: 'video', phase: 'home', title: 'Why it works', mediaId: media.id },
  ]);
  const teacherPage = await openDevice(school.teacher);
  await teacherPage.getByRole('button', { name: /^Right triangles/ }).click();
  await teacherPage.getByRole('button', { name: 'Assign to a class' }).click();
  await teacherPage.getByRole('checkbox', { name: 'Maths 8A' }).click();
  await teacherPage
    .getByRole('button', { name: 'Assign', exact: true })
    .click();
  await expect(teacherPage.getByText('Assigned to 1 class')).toBeVisible();

  const studentPage = await openDevice(school.student);
  await studentPage.getByRole('button', { name: 'Why it works' }).click();
  await playVideo(studentPage);
  await pauseVideoAt(studentPage, 0.9);

  await expect(
    studentPage.getByText('100%').filter({ visible: true }),
  ).toBeVisible();
  await teacherPage.getByRole('button', { name: 'Back' }).click();
  await teacherPage.getByRole('button', { name: 'Maths 8A' }).click();
  await expect(
    teacherPage.getByRole('button', { name: 'Anaya Rao' }),
  ).toContainText('100%');
  await expect(
    teacherPage.getByRole('button', { name: 'Right triangles' }),
  ).toContainText('50%');
});
