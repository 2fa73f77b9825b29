import type { ReactElement } from 'react';

import { ListSkeleton, SkeletonBlock } from '../../components/Skeleton';

const DETAIL_CARD_HEIGHT = 140;

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={DETAIL_CARD_HEIGHT} />
      <ListSkeleton />
    </>
  );
}
