import type { ReactElement } from 'react';

import { useLiveWhiteboards } from '../../hooks/queries/useWhiteboards';
import { LiveSessionCard } from './LiveSessionCard';

/** The "Live now" cards of both homes. It renders nothing while no session is live. */
export function LiveSessionsSection(): ReactElement[] {
  const { data: sessions = [] } = useLiveWhiteboards();
  return sessions.map(session => (
    <LiveSessionCard key={session.id} session={session} />
  ));
}
