import { type ReactElement, useState } from 'react';

import { useOpenWriter } from '../../../hooks/queries/useWhiteboardWriter';
import { useSession } from '../../../hooks/useSession';
import { getOpenConnection } from '../../../services/whiteboard/WhiteboardConnection';
import { WhiteboardWriter } from '../../../services/whiteboard/WhiteboardWriter';
import { SessionLauncher } from './SessionLauncher';
import type { WhiteboardOpener } from './types';
import { WriterSession } from './WriterSession';

/** A writer outlives this screen, so that the session stays live while the teacher is elsewhere. */
export function TeacherWhiteboard({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { socket } = useSession().services;
  const [writer, setWriter] = useState(() => {
    const connection = getOpenConnection(socket);
    return connection instanceof WhiteboardWriter &&
      connection.session.classId === classId
      ? connection
      : null;
  });
  const opening = useOpenWriter(classId);
  const opener: WhiteboardOpener = {
    openWhiteboard: sessionId =>
      opening.mutate(sessionId, { onSuccess: setWriter }),
    isOpening: opening.isPending,
    error: opening.error,
  };

  return writer ? (
    <WriterSession
      key={writer.writerId}
      writer={writer}
      opener={opener}
      onDiscard={() => setWriter(null)}
    />
  ) : (
    <SessionLauncher classId={classId} opener={opener} />
  );
}
