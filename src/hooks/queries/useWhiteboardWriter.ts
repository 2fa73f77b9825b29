import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  WhiteboardSummary,
  WritableWhiteboard,
} from '../../services/api/schema';
import { WhiteboardWriter } from '../../services/whiteboard/WhiteboardWriter';
import { useApi, useSession } from '../useSession';

/** Moves the session that is passed to this device, or starts a new one if that is null. */
export function useOpenWriter(
  classId: string,
): UseMutationResult<WhiteboardWriter, Error, WhiteboardSummary | null> {
  const { api, socket } = useSession().services;
  return useMutation({
    mutationFn: async session => {
      const whiteboard = await (session
        ? api.post('/whiteboard-sessions/{session_id}/resume', {
            path: { session_id: session.id },
            body: {},
          })
        : api.post('/classes/{class_id}/whiteboard-sessions', {
            path: { class_id: classId },
          }));
      const writer = new WhiteboardWriter(socket, whiteboard);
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
  const api = useApi();
  return useMutation({
    mutationFn: async title =>
      api.post('/whiteboard-sessions/{session_id}/end', {
        path: { session_id: writer.session.id },
        body: { title, sequence: await writer.flushOperations() },
      }),
    onSuccess: () => writer.close(),
  });
}
