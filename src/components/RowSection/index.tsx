import type { ReactElement, ReactNode } from 'react';

import { HintCard } from '../HintCard';
import { ListCard } from '../ListCard';
import { Section } from '../Section';

interface RowSectionProps {
  title: string;
  emptyMessage: string;
  trailing?: ReactNode;
  children: ReactElement[];
}

/** A titled card of a few rows, or of `emptyMessage` if there are none. */
export function RowSection({
  emptyMessage,
  children,
  ...sectionProps
}: RowSectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      {children.length > 0 ? (
        <ListCard>{children}</ListCard>
      ) : (
        <HintCard message={emptyMessage} />
      )}
    </Section>
  );
}
