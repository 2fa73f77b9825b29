import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  WhiteboardSummary,
  WritableWhiteboard,
} from '../../services/api/schema';
import { WhiteboardWriter } from '../../services/whiteboard/WhiteboardWriter';
import { useApi, useSession } from '../useSession';

/** Moves the session whose id is passed to this device, or starts a new one if that is null. */
export function useOpenWriter(
  classId: string,
): UseMutationResult<WhiteboardWriter, Error, string | null> {
  const { api, socket, operationBackup } = useSession().services;
  return useMutation({
    mutationFn: async sessionId => {
      const whiteboard = await (sessionId
        ? api.post('/whiteboard-sessions/{session_id}/resume', {
            path: { session_id: sessionId },
            body: {},
          })
        : api.post('/classes/{class_id}/whiteboard-sessions', {
            path: { class_id: classId },
          }));
      if (!sessionId) {
        await operationBackup.discardOperations(classId);
      }
      const writer = new WhiteboardWriter(socket, whiteboard);
      await operationBackup.attachWriter(writer);
      writer.open();
      return writer;
    },
  });
}

/** Makes a session that timed out live again, with the operations that `writer` still holds. */
export function useContinueSession(
  writer: WhiteboardWriter,
): UseMutationResult<WritableWhiteboard, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.post('/whiteboard-sessions/{session_id}/resume', {
        path: { session_id: writer.session.id },
        body: { writerId: writer.writerId },
      }),
    onSuccess: () => writer.joinSession(),
  });
}

/** Ends the session under the title that is passed. */
export function useEndSession(
  writer: WhiteboardWriter,
): UseMutationResult<WhiteboardSummary, Error, string> {
  const { api, operationBackup } = useSession().services;
  const { id: sessionId, classId } = writer.session;
  return useMutation({
    mutationFn: async title =>
      api.post('/whiteboard-sessions/{session_id}/end', {
        path: { session_id: sessionId },
        body: { title, sequence: await writer.flushOperations() },
      }),
    onSuccess: () => {
      writer.close();
      return operationBackup.discardOperations(classId, sessionId);
    },
  });
}
