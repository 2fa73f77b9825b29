import type { ReactElement, ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { CardPair } from './CardPair';

interface StatGridProps {
  children: [ReactNode, ReactNode, ReactNode, ReactNode];
}

/** Four cards: in one row on a tablet, and in two on a phone. */
export function StatGrid({
  children: [first, second, third, fourth],
}: StatGridProps): ReactElement {
  return (
    <CardPair
      start={
        <Columns>
          {first}
          {second}
        </Columns>
      }
      end={
        <Columns>
          {third}
          {fourth}
        </Columns>
      }
    />
  );
}
