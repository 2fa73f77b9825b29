import type { ReactElement } from 'react';

import { sizes } from '../../theme';
import { Card } from '../Card';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={sizes.field} />
        <SkeletonBlock height={sizes.field} />
        <SkeletonBlock height={3 * sizes.field} />
      </Card>
    </Skeleton>
  );
}
