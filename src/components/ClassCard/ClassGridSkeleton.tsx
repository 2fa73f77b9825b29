import type { ReactElement } from 'react';

import { sizes } from '../../theme';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function ClassGridSkeleton({
  minColumnWidth,
}: {
  minColumnWidth: number;
}): ReactElement {
  return (
    <Skeleton>
      <Grid minColumnWidth={minColumnWidth}>
        {[0, 1, 2].map(index => (
          <Card key={index}>
            <SkeletonBlock
              width={sizes.touchTarget}
              height={sizes.touchTarget}
            />
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="70%" />
            <SkeletonBlock />
          </Card>
        ))}
      </Grid>
    </Skeleton>
  );
}
