import { act, screen } from '@testing-library/react-native';

import type { Attempt } from '../src/services/api/schema';
import { buildSignInResult } from './builders/accounts';
import { buildAttempt } from './builders/assessments';
import { pressButton, renderScreen } from './render';
import { server } from './server';
import { socketServer } from './socketServer';

export const ATTEMPT_ROUTE = '/submissions/{submission_id}';
export const SAVE_ROUTE = '/submissions/{submission_id}/answers';
export const SUBMIT_ROUTE = '/submissions/{submission_id}/submit';
export const AT_DEADLINE = { serverTime: '2027-01-11T04:10:00Z' };
export const ANSWERED_CHOICE = {
  answers: { choice: ['a'] },
  revisions: { choice: 1 },
};

export async function openAttempt(overrides: Partial<Attempt> = {}) {
  const attempt = buildAttempt(overrides);
  server.setResponse('post', '/auth/renew', buildSignInResult('student'));
  server.setResponse('get', ATTEMPT_ROUTE, attempt);
  server.setResponse('put', SAVE_ROUTE, undefined);
  server.setResponse('post', SUBMIT_ROUTE, attempt);
  await renderScreen('student', 'Attempt', { submissionId: attempt.id });
  await screen.findByRole('timer');
}

export async function emitAttemptChange() {
  await act(async () =>
    socketServer.emitEvent('attempt:change', { submissionId: 'submission-1' }),
  );
}

export async function changeAttemptOnServer(overrides: Partial<Attempt>) {
  server.setResponse('get', ATTEMPT_ROUTE, buildAttempt(overrides));
  await emitAttemptChange();
}

export async function submitAttempt() {
  await pressButton('Submit');
  await pressButton('Submit now');
}
