import type { Page } from '@playwright/test';

import {
  openAssessment,
  readReview,
  submitAttempt,
} from '../support/assessments';
import { expect, test } from '../support/fixtures';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

async function buildAndAssignAssessment(page: Page) {
  await page.getByRole('tab', { name: 'Plans', exact: true }).click();
  await pressButton(page, 'Create a plan');
  await fillField(page, 'Title', 'Pythagoras');
  await pressButton(page, 'Quiz');
  await fillField(page, 'Activity title', 'Right triangles');
  await pressButton(page, 'Questions and settings');

  await pressButton(page, 'Single choice');
  await fillField(page, 'Question', 'How high does the ladder reach?');
  await fillField(page, 'Option A', '8 m');
  await fillField(page, 'Option B', '12 m');
  await page.getByRole('radio', { name: 'B is correct' }).click();
  await fillField(page, 'Points', '2');
  await pressButton(page, 'New question');
  await page.getByRole('tab', { name: 'Long answer' }).click();
  await fillField(page, 'Question', 'Is 6, 8, 11 right-angled?');
  await fillField(page, 'Points', '3');
  await pressButton(page, 'Close');
  await expect(page.getByText('2 questions · 5 points')).toBeVisible();
  await pressButton(page, 'Done');

  await pressButton(page, 'Publish');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Publish' })
    .click();
  await page.getByRole('button', { name: /^Assign/ }).click();
  await page.getByRole('checkbox', { name: 'Maths 8A' }).click();
  await pressButton(page, 'Assign');
  await expect(page.getByText('Assigned to 1 class')).toBeVisible();
  await pressButton(page, 'Back');
}

test('a choice is graded automatically, a long answer by the teacher, and the student sees both', async ({
  school,
  openDevice,
}) => {
  const teacherPage = await openDevice(school.teacher);
  await buildAndAssignAssessment(teacherPage);
  const studentPage = await openDevice(school.student);
  await openAssessment(studentPage, 'Start quiz');
  await studentPage.getByRole('radio', { name: '12 m' }).click();
  await pressButton(studentPage, 'Next');
  await fillField(studentPage, 'Your answer', 'No, the sides do not fit.');
  await submitAttempt(studentPage);
  await expect(
    studentPage.getByText('Your answers were submitted.'),
  ).toBeVisible();
  expect(await readReview(school)).toMatchObject({
    status: 'submitted',
    autoScore: 2,
  });

  await teacherPage.getByRole('tab', { name: 'Home' }).click();
  await teacherPage.getByRole('button', { name: /1 to grade/ }).click();
  await teacherPage.getByRole('button', { name: /^Anaya Rao/ }).click();
  await teacherPage.getByRole('radio', { name: '1' }).click();
  await pressButton(teacherPage, 'Release');
  await expect(teacherPage.getByText('Released to Anaya Rao')).toBeVisible();

  await pressButton(studentPage, 'Done');
  await studentPage.getByRole('button', { name: /Attempt 1.*60\.0%/ }).click();
  await expect(studentPage.getByText('3/5').last()).toBeVisible();
  await expect(studentPage.getByText('60.0%').last()).toBeVisible();
});
