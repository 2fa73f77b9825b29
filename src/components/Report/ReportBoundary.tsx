import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { MIN_CHART_HEIGHT } from '../Chart';
import { QueryBoundary } from '../QueryBoundary';
import { renderInScrollView } from '../Screen';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { CardPair } from './CardPair';
import { StatGrid } from './StatGrid';

interface ReportBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

const statPlaceholder = (
  <Card>
    <SkeletonBlock width="70%" />
    <SkeletonBlock width="50%" height={spacing.xl} />
  </Card>
);

const cardPlaceholder = (
  <Card>
    <SkeletonBlock width="40%" height={spacing.lg} />
    <SkeletonBlock height={MIN_CHART_HEIGHT} />
  </Card>
);

const skeleton = (
  <Skeleton>
    <StatGrid>
      {statPlaceholder}
      {statPlaceholder}
      {statPlaceholder}
      {statPlaceholder}
    </StatGrid>
    <CardPair start={cardPlaceholder} end={cardPlaceholder} />
    {cardPlaceholder}
  </Skeleton>
);

/** A `QueryBoundary` for a report that fills the screen and scrolls by itself. */
export function ReportBoundary<Data>(
  props: ReportBoundaryProps<Data>,
): ReactElement {
  return (
    <QueryBoundary
      {...props}
      skeleton={skeleton}
      renderFallback={renderInScrollView}
    />
  );
}
