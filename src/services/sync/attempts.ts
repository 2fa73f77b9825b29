import { buildRequest, type Route } from '../api/operations';
import type { AnswerSave, Attempt, AttemptSave } from '../api/schema';
import type { SyncEntry, SyncQueue } from './SyncQueue';

const SAVE_ROUTE: Route<'put'> = '/submissions/{submission_id}/answers';

/** An attempt with this device's edits applied. */
export interface LocalAttempt extends Attempt {
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export function createLocalAttempt(attempt: Attempt): LocalAttempt {
  return {
    ...attempt,
    clockOffsetMs: Date.parse(attempt.serverTime) - Date.now(),
  };
}

/** Counts down to `deadlineAt` by the server's clock, and stops at 0. */
export function calculateRemainingSeconds(
  deadlineAt: string,
  clockOffsetMs: number,
): number {
  const remainingMs = Date.parse(deadlineAt) - (Date.now() + clockOffsetMs);
  return Math.max(0, Math.ceil(remainingMs / 1000));
}

/** Without `part`, returns the prefix of all the attempt's keys. */
export function buildAttemptEntryKey(
  submissionId: string,
  part: 'save' | 'submit' | '' = '',
): string {
  return `attempt:${submissionId}:${part}`;
}

export function filterAttemptEntries(
  entries: SyncEntry[],
  submissionId: string,
): SyncEntry[] {
  return entries.filter(({ key }) =>
    key.startsWith(buildAttemptEntryKey(submissionId)),
  );
}

/** The revision is the server's time, so that the later of two tablets' edits wins. */
export function createAnswerSave(
  attempt: LocalAttempt,
  questionId: string,
  value: string[],
): AnswerSave {
  const previousRevision = attempt.revisions[questionId] ?? 0;
  return {
    questionId,
    value,
    revision: Math.max(
      previousRevision + 1,
      Date.now() + attempt.clockOffsetMs,
    ),
  };
}

function mergeAttemptSaves(
  pending: AttemptSave,
  save: AttemptSave,
): AttemptSave {
  const answers = [...(pending.answers ?? []), ...(save.answers ?? [])];
  const latestByQuestionId = new Map(
    answers.map(answer => [answer.questionId, answer]),
  );
  return { ...pending, ...save, answers: [...latestByQuestionId.values()] };
}

/** Adds `save` to the attempt's pending one, so that a backlog of any length is one request. */
export function enqueueAttemptSave(
  queue: SyncQueue,
  { id, studentId }: Attempt,
  save: AttemptSave,
  sendDelayMs = 0,
): Promise<void> {
  const entry = {
    key: buildAttemptEntryKey(id, 'save'),
    membershipId: studentId,
    request: buildRequest('put', SAVE_ROUTE, {
      path: { submission_id: id },
      body: save,
    }),
    staleQueryKeys: [],
  };
  return queue.enqueue(entry, {
    sendDelayMs,
    mergeBody: pending => mergeAttemptSaves(pending as AttemptSave, save),
  });
}

export function listAnswerSaves(attempt: Attempt): AnswerSave[] {
  return Object.entries(attempt.revisions)
    .filter(([, revision]) => revision > 0)
    .map(([questionId, revision]) => ({
      questionId,
      revision,
      value: attempt.answers[questionId] ?? [],
    }));
}

/** Applies `save` by the server's rule: an older revision never overwrites a newer one. */
export function applyAttemptSave(
  attempt: LocalAttempt,
  save: AttemptSave,
): LocalAttempt {
  const answers = { ...attempt.answers };
  const revisions = { ...attempt.revisions };
  for (const { questionId, value, revision } of save.answers ?? []) {
    if (revision > (revisions[questionId] ?? 0)) {
      answers[questionId] = value;
      revisions[questionId] = revision;
    }
  }
  return {
    ...attempt,
    answers,
    revisions,
    flaggedQuestionIds: save.flaggedQuestionIds ?? attempt.flaggedQuestionIds,
  };
}

export function applyAttemptEntry(
  attempt: LocalAttempt,
  { key, request }: SyncEntry,
): LocalAttempt {
  return {
    ...applyAttemptSave(attempt, request.body as AttemptSave),
    isConfirmed:
      attempt.isConfirmed || key === buildAttemptEntryKey(attempt.id, 'submit'),
  };
}

/** A response can lack the edits that turned `previous` into `current` during its request. */
export function mergeLocalEdits(
  fetched: LocalAttempt,
  previous: LocalAttempt,
  current: LocalAttempt,
): LocalAttempt {
  const hasNewFlags =
    current.flaggedQuestionIds !== previous.flaggedQuestionIds;
  const isNewlyConfirmed = current.isConfirmed && !previous.isConfirmed;
  return {
    ...applyAttemptSave(fetched, { answers: listAnswerSaves(current) }),
    flaggedQuestionIds: (hasNewFlags ? current : fetched).flaggedQuestionIds,
    isConfirmed: fetched.isConfirmed || isNewlyConfirmed,
  };
}
