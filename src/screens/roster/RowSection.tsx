import type { ReactElement, ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { HintCard } from './HintCard';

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
