import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  PollChange,
  PollDetail,
  PollKind,
} from '../../services/api/schema';
import type { WhiteboardConnection } from '../../services/whiteboard/WhiteboardConnection';
import type { WhiteboardWriter } from '../../services/whiteboard/WhiteboardWriter';
import { useApi } from '../useSession';

export function useOpenPoll(
  writer: WhiteboardWriter,
): UseMutationResult<PollDetail, Error, PollKind> {
  const api = useApi();
  return useMutation({
    mutationFn: kind =>
      api.post('/whiteboard-sessions/{session_id}/polls', {
        path: { session_id: writer.session.id },
        body: { kind, pageIndex: writer.getWhiteboard().currentPage },
      }),
    onSuccess: poll => writer.receivePoll(poll),
  });
}

export function useChangePoll(
  connection: WhiteboardConnection,
  pollId: string,
): UseMutationResult<PollDetail, Error, PollChange> {
  const api = useApi();
  return useMutation({
    mutationFn: body =>
      api.put('/polls/{poll_id}', { path: { poll_id: pollId }, body }),
    onSuccess: poll => connection.receivePoll(poll),
  });
}

export function useVote(
  connection: WhiteboardConnection,
  pollId: string,
): UseMutationResult<PollDetail, Error, number> {
  const api = useApi();
  return useMutation({
    // A scope sends a changed vote after the first, so that the last tap counts.
    scope: { id: pollId },
    mutationFn: optionIndex =>
      api.put('/polls/{poll_id}/vote', {
        path: { poll_id: pollId },
        body: { optionIndex },
      }),
    onSuccess: (_poll, optionIndex) =>
      connection.store.setState({ ownVotes: { [pollId]: optionIndex } }),
  });
}
