import type { ReactElement } from 'react';

import type { ReviseItem } from '../../services/api/schema';
import { AssignmentCard } from './AssignmentCard';

export function ReviseCard({
  item: { schoolClass, content },
}: {
  item: ReviseItem;
}): ReactElement {
  switch (content.kind) {
    case 'assignment':
      return <AssignmentCard schoolClass={schoolClass} content={content} />;
  }
}
