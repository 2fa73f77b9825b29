import type { ReactElement, ReactNode } from 'react';

import { Panes } from '../../components/Panes';

interface EditorPanesProps {
  details: ReactNode;
  activities: ReactNode;
}

export function EditorPanes({
  details,
  activities,
}: EditorPanesProps): ReactElement {
  return <Panes startFraction={0.38} start={details} end={activities} />;
}
