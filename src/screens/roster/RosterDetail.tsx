import type { ReactElement } from 'react';

import { ClassPane } from './ClassPane';
import { MemberPane } from './MemberPane';
import type { RosterSelection, SelectionProps } from './selection';

interface RosterDetailProps extends Pick<SelectionProps, 'onSelect'> {
  selection: RosterSelection;
  onRemoved: () => void;
}

/** A class or a member: the second pane on a tablet, and a screen of its own on a phone. */
export function RosterDetail({
  selection: { kind, id },
  onSelect,
  onRemoved,
}: RosterDetailProps): ReactElement {
  return kind === 'class' ? (
    <ClassPane key={id} classId={id} onSelect={onSelect} />
  ) : (
    <MemberPane
      key={id}
      membershipId={id}
      onSelect={onSelect}
      onRemoved={onRemoved}
    />
  );
}
