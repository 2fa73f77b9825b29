import type { Page } from '@playwright/test';

import type { ActivityType } from '../src/services/api/schema';
import {
  assignPlan,
  createApi,
  publishPlan,
  uploadMedia,
  VIDEO_PATH,
} from './support/api';
import { expect, type School, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { writeLargePdf } from './support/pdf';
import { playVideo, scrollPdfToEnd } from './support/viewers';

interface MediaActivity {
  type: ActivityType;
  title: string;
  path: string;
}

const VIDEO: MediaActivity = {
  type: 'video',
  title: 'Why it works',
  path: VIDEO_PATH,
};
const PDF: MediaActivity = {
  type: 'preread',
  title: 'Practice sheet',
  path: 'dev/server/demo/media/practice-sheet.pdf',
};
const IMAGE: MediaActivity = {
  type: 'image',
  title: 'The ladder',
  path: 'dev/server/demo/media/ladder.png',
};

async function assignActivities(school: School, activities: MediaActivity[]) {
  const contents = await Promise.all(
    activities.map(async ({ path, ...activity }) => ({
      ...activity,
      phase: 'home' as const,
      mediaId: (await uploadMedia(school.teacher, path)).id,
    })),
  );
  await assignPlan(
    school,
    await publishPlan(school.teacher, 'Right triangles', contents),
  );
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('a lesson studied offline after a restart reaches the teacher on reconnecting', async ({
  school,
  openDevice,
}) => {
  await assignActivities(school, [VIDEO, PDF, IMAGE]);
  const page = await openDevice(school.student);
  await clickButton(page, 'Right triangles');
  await clickButton(page, 'Download for offline');
  await expect(page.getByText('Available offline')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await clickButton(page, VIDEO.title);
  await playVideo(page);
  await expect(page.getByText('Completed')).toBeVisible({ timeout: 60_000 });
  await clickButton(page, 'Next');
  await scrollPdfToEnd(page);
  await clickButton(page, 'Next');
  await expect(page.getByText('Completed')).toBeVisible();
  await clickButton(page, 'Finish');
  await expect(page.getByText('All caught up.')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(
      async () =>
        (await createApi(school.student).get('/due-activities')).data.items,
    )
    .toEqual([]);
  const teacherPage = await openDevice(school.teacher);
  await clickButton(teacherPage, 'Maths 8A');
  await expect(
    teacherPage.getByRole('button', { name: 'Anaya Rao' }),
  ).toContainText('100%');
});

test('a 25 MB PDF that was opened once is read to its end offline', async ({
  school,
  openDevice,
}, testInfo) => {
  const path = testInfo.outputPath('large.pdf');
  writeLargePdf(path, 25);
  await assignActivities(school, [{ ...PDF, path }]);
  const page = await openDevice(school.student);
  await clickButton(page, PDF.title);
  await expect(page.getByText('Page 1 of 25')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await clickButton(page, PDF.title);
  await scrollPdfToEnd(page);

  await expect(page.getByText('Completed')).toBeVisible();
});
