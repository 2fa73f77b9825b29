import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { assignmentKeys } from '../../hooks/queries/useAssignments';
import { attemptKeys } from '../../hooks/queries/useAttempts';
import { classKeys } from '../../hooks/queries/useClasses';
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
  const enqueueRequest = useEnqueueRequest();
  // The cache notifies asynchronously, which is too late for a controlled text input.
  const [lastAnswers, setLastAnswers] = useState<AnswerSave[]>([]);
  const attempt = applyAttemptSave(cachedAttempt, { answers: lastAnswers });
  const path = { submission_id: attempt.id };

  function updateCache(update: (cached: LocalAttempt) => LocalAttempt): void {
    queryClient.setQueryData<LocalAttempt>(
      attemptKeys.detail(attempt.id),
      cached => update(cached ?? attempt),
    );
  }

  function enqueueSave(part: string, body: AttemptSave, sendDelayMs = 0): void {
    updateCache(cached => applyAttemptSave(cached, body));
    enqueueRequest('put', '/submissions/{submission_id}/answers', {
      path,
      body,
      key: buildAttemptEntryKey(attempt.id, part),
      staleQueryKeys: [],
      sendDelayMs,
    }).catch(showErrorToast);
  }

  function changeAnswer(question: QuestionPrompt, value: string[]): void {
    const answers = [createAnswerSave(attempt, question.id, value)];
    setLastAnswers(answers);
    enqueueSave(
      question.id,
      { answers },
      isChoiceType(question.type) ? 0 : TYPING_SEND_DELAY_MS,
    );
  }

  function toggleFlag(questionId: string): void {
    enqueueSave('flags', {
      flaggedQuestionIds: toggleItem(attempt.flaggedQuestionIds, questionId),
    });
  }

  function submitAttempt(): void {
    updateCache(cached => ({ ...cached, isConfirmed: true }));
    enqueueRequest('post', '/submissions/{submission_id}/submit', {
      path,
      body: { answers: listAnswerSaves(attempt) },
      key: buildAttemptEntryKey(attempt.id, 'submit'),
      staleQueryKeys: [assignmentKeys.all, classKeys.all],
    }).catch(showErrorToast);
  }

  return { attempt, changeAnswer, toggleFlag, submitAttempt };
}
