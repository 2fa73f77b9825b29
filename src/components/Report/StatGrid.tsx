import { Children, type ReactElement, type ReactNode } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { Columns } from '../Columns';

/** Four cards: in one row on a tablet, and in two on a phone. */
export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  const { isTablet } = useLayout();
  const cards = Children.toArray(children);
  return isTablet ? (
    <Columns>{cards}</Columns>
  ) : (
    <>
      <Columns>{cards.slice(0, 2)}</Columns>
      <Columns>{cards.slice(2)}</Columns>
    </>
  );
}
