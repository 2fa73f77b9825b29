import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useColumnCount } from './useColumnCount';

const COVER_HEIGHT = 150;
const HEADING_WIDTH = 120;

export function ReviseSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  const row = (
    <>
      <SkeletonBlock width={HEADING_WIDTH} />
      <Columns>
        {Array.from({ length: columnCount }, (_, index) => (
          <Card key={index}>
            <SkeletonBlock height={COVER_HEIGHT} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="40%" />
          </Card>
        ))}
      </Columns>
    </>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}
