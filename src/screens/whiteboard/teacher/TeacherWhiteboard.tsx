import { type ReactElement, useState } from 'react';

import { useOpenWriter } from '../../../hooks/queries/useBoardWriter';
import { useSession } from '../../../hooks/useSession';
import { getOpenConnection } from '../../../services/whiteboard/BoardConnection';
import { BoardWriter } from '../../../services/whiteboard/BoardWriter';
import { SessionLauncher } from './SessionLauncher';
import type { BoardOpener } from './types';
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
    return connection instanceof BoardWriter &&
      connection.session.classId === classId
      ? connection
      : null;
  });
  const opening = useOpenWriter(classId);
  const opener: BoardOpener = {
    openBoard: session => opening.mutate(session, { onSuccess: setWriter }),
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
