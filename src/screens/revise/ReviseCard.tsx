import type { ReactElement } from 'react';

import type { ReviseItem } from '../../services/api/schema';
import { ResultCard } from '../results/ResultCard';
import { WhiteboardCard } from '../whiteboard/replay/WhiteboardCard';
import { AssignmentCard } from './AssignmentCard';

interface ReviseCardProps {
  item: ReviseItem;
  search: string;
}

export function ReviseCard({
  item: { schoolClass, content },
  search,
}: ReviseCardProps): ReactElement {
  switch (content.kind) {
    case 'result':
      return <ResultCard result={content.result} />;
    case 'whiteboard':
      return <WhiteboardCard session={content.session} />;
    case 'assignment':
      return (
        <AssignmentCard
          schoolClass={schoolClass}
          content={content}
          search={search}
        />
      );
  }
}
