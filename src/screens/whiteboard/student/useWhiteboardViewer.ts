import { useEffect, useState } from 'react';

import { useSession } from '../../../hooks/useSession';
import type { WhiteboardSummary } from '../../../services/api/schema';
import { WhiteboardViewer } from '../../../services/whiteboard/WhiteboardViewer';

/** Mirrors `session` while the component is mounted. Key the component by the session's id. */
export function useWhiteboardViewer(
  session: WhiteboardSummary,
): WhiteboardViewer {
  const { api, socket } = useSession().services;
  const [viewer] = useState(
    () =>
      new WhiteboardViewer(socket, session, () =>
        api.get('/whiteboard-sessions/{session_id}/content', {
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
