import type { ReactElement } from 'react';

import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { sizes } from '../../theme';

export function SearchableListSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={sizes.field} />
      <ListSkeleton rowCount={6} />
    </>
  );
}
