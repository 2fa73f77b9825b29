import type { ReactElement, ReactNode } from 'react';

import { Panes } from '../../components/Panes';
import { useLayout } from '../../hooks/useLayout';

interface EditorPanesProps {
  details: ReactNode;
  activities: ReactNode;
}

export function EditorPanes({
  details,
  activities,
}: EditorPanesProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <Panes
      startFraction={isWide ? 0.38 : 0.48}
      start={details}
      end={activities}
    />
  );
}
