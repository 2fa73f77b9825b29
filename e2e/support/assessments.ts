import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type {
  Gradebook,
  QuestionContent,
  SubmissionReview,
} from '../../src/services/api/schema';
import { assignPlan, createApi, publishDraftPlan, saveDraftPlan } from './api';
import type { School } from './fixtures';

type Question = Omit<QuestionContent, 'id'>;

export const CHOICE_QUESTION: Question = {
  type: 'mcq',
  prompt: 'How high does the ladder reach?',
  options: [
    { id: 'a', text: '8 m' },
    { id: 'b', text: '12 m' },
  ],
  correct: ['b'],
  points: 2,
};

export const SHORT_QUESTION: Question = {
  type: 'short',
  prompt: 'What is the longest side called?',
  options: [],
  correct: ['hypotenuse'],
  points: 1,
};

/** Assigns the assessment "Right triangles", with a time limit of ten minutes. */
export async function assignAssessment(school: School, questions: Question[]) {
  const plan = await saveDraftPlan(school.teacher, 'Pythagoras', [
    { type: 'assessment', phase: 'home', title: 'Right triangles' },
  ]);
  await createApi(school.teacher).put(
    `/assessments/${plan.activities[0]!.id}`,
    {
      version: 1,
      saveId: randomUUID(),
      timeLimitMin: 10,
      attemptsAllowed: 1,
      opensAt: null,
      closesAt: null,
      showAnswers: false,
      questions: questions.map(question => ({ id: randomUUID(), ...question })),
    },
  );
  await assignPlan(school, await publishDraftPlan(school.teacher, plan));
}

export async function openAssessment(
  page: Page,
  action: 'Start quiz' | 'Continue quiz',
) {
  await page.getByRole('button', { name: /^Right triangles/ }).click();
  await page.getByRole('button', { name: action }).click();
  await page.getByRole('button', { name: 'Leave quiz' }).waitFor();
}

export async function submitAttempt(page: Page) {
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByRole('button', { name: 'Submit now' }).click();
}

export async function advanceServerClock({ student }: School, seconds: number) {
  await createApi(student).post(
    `/e2e/students/${student.membershipId}/advance-clock`,
    { seconds },
  );
}

/** Reads the student's gradebook cell, which unlike a review never ends an attempt itself. */
export async function readCell({ teacher, classId }: School) {
  const { data } = await createApi(teacher).get<Gradebook>(
    `/classes/${classId}/gradebook`,
  );
  return data.rows[0]!.cells[0]!;
}

export async function readReview(school: School) {
  const { submissionId } = await readCell(school);
  return (
    await createApi(school.teacher).get<SubmissionReview>(
      `/submissions/${submissionId}/review`,
    )
  ).data;
}
