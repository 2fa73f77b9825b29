import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { assignmentKeys } from '../../hooks/queries/useAssignments';
import { attemptKeys } from '../../hooks/queries/useAttempts';
import { classKeys } from '../../hooks/queries/useClasses';
import { useSession } from '../../hooks/useSession';
import { useEnqueueRequest } from '../../hooks/useSyncQueue';
import type {
  AnswerSave,
  AttemptSave,
  QuestionPrompt,
} from '../../services/api/schema';
import {
  applyAttemptSave,
  buildAttemptEntryKey,
  createAnswerSave,
  enqueueAttemptSave,
  listAnswerSaves,
  type LocalAttempt,
} from '../../services/sync/attempts';
import { showErrorToast } from '../../store/toastStore';
import { isChoiceType } from '../../utils/questions';
import { toggleItem } from '../../utils/toggleItem';

/** Every keystroke is stored on the device at once, and sent at most this much later. */
const TYPING_SEND_DELAY_MS = 2_000;

export interface AttemptEditor {
  attempt: LocalAttempt;
  changeAnswer: (question: QuestionPrompt, value: string[]) => void;
  toggleFlag: (questionId: string) => void;
  submitAttempt: () => void;
}

export function useAttemptEditor(cachedAttempt: LocalAttempt): AttemptEditor {
  const queryClient = useQueryClient();
  const { syncQueue } = useSession().services;
  const enqueueRequest = useEnqueueRequest();
  // The cache notifies asynchronously, which is too late for a controlled text input.
  const [lastAnswers, setLastAnswers] = useState<AnswerSave[]>([]);
  const attempt = applyAttemptSave(cachedAttempt, { answers: lastAnswers });

  function updateCache(update: (cached: LocalAttempt) => LocalAttempt): void {
    queryClient.setQueryData<LocalAttempt>(
      attemptKeys.detail(attempt.id),
      cached => update(cached ?? attempt),
    );
  }

  function enqueueSave(save: AttemptSave, sendDelayMs = 0): void {
    updateCache(cached => applyAttemptSave(cached, save));
    enqueueAttemptSave(syncQueue, attempt, save, sendDelayMs).catch(
      showErrorToast,
    );
  }

  function changeAnswer(question: QuestionPrompt, value: string[]): void {
    const answers = [createAnswerSave(attempt, question.id, value)];
    setLastAnswers(answers);
    enqueueSave(
      { answers },
      isChoiceType(question.type) ? 0 : TYPING_SEND_DELAY_MS,
    );
  }

  function toggleFlag(questionId: string): void {
    enqueueSave({
      flaggedQuestionIds: toggleItem(attempt.flaggedQuestionIds, questionId),
    });
  }

  function submitAttempt(): void {
    updateCache(cached => ({ ...cached, isConfirmed: true }));
    enqueueRequest('post', '/submissions/{submission_id}/submit', {
      path: { submission_id: attempt.id },
      body: { answers: listAnswerSaves(attempt) },
      key: buildAttemptEntryKey(attempt.id, 'submit'),
      staleQueryKeys: [assignmentKeys.all, classKeys.all],
    }).catch(showErrorToast);
  }

  return { attempt, changeAnswer, toggleFlag, submitAttempt };
}
