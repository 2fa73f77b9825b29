import { expect, test } from '../support/fixtures';
import {
  beginStroke,
  endSession,
  getStrokes,
  joinSession,
  startSession,
} from '../support/whiteboard';

// `npm run benchmark:whiteboard` checks the one-second limit, which a loaded CI machine cannot.
test('a student sees a stroke as it is drawn, and finds the page in Revise', async ({
  school,
  openDevice,
}) => {
  const teacherPage = await openDevice(school.teacher);
  const studentPage = await openDevice(school.student);
  await startSession(teacherPage);
  await joinSession(studentPage);
  await expect(
    teacherPage.getByRole('button', { name: '1 of 2' }),
  ).toBeVisible();

  await beginStroke(teacherPage);
  await expect(studentPage.getByTestId('draft')).toBeVisible();
  await teacherPage.mouse.up();
  await expect(getStrokes(studentPage)).toHaveCount(1);

  await endSession(teacherPage, 'Right triangles');
  await expect(studentPage.getByText('Session ended')).toBeVisible();
  await studentPage.getByRole('button', { name: 'Back' }).click();
  await studentPage.getByRole('tab', { name: 'Revise' }).click();
  await studentPage.getByRole('button', { name: 'Right triangles' }).click();
  await expect(getStrokes(studentPage)).toHaveCount(1);
});
