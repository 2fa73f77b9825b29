import type { ReactElement } from 'react';

import { Panes } from '../../components/Panes';
import { ListSkeleton } from '../../components/Skeleton';

export function ClassDetailSkeleton(): ReactElement {
  return (
    <Panes
      start={<ListSkeleton rowCount={3} />}
      end={<ListSkeleton rowCount={8} />}
    />
  );
}
