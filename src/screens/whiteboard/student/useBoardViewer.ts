import { useEffect, useState } from 'react';

import { useSession } from '../../../hooks/useSession';
import type { WhiteboardSummary } from '../../../services/api/schema';
import { BoardViewer } from '../../../services/whiteboard/BoardViewer';

/** Mirrors `session` while the component is mounted. Key the component by the session's id. */
export function useBoardViewer(session: WhiteboardSummary): BoardViewer {
  const { api, socket } = useSession().services;
  const [viewer] = useState(
    () =>
      new BoardViewer(socket, session, () =>
        api.get('/whiteboard-sessions/{session_id}/board', {
          path: { session_id: session.id },
        }),
      ),
  );

  useEffect(() => {
    viewer.open();
    return () => viewer.close();
  }, [viewer]);

  return viewer;
}
