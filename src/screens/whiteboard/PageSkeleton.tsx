import type { ReactElement } from 'react';

import { DrawingPreview } from '../../components/DrawingView/DrawingPreview';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { sizes, useTheme } from '../../theme';

export function PageSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <Skeleton>
      <DrawingPreview
        drawing={undefined}
        style={{ backgroundColor: colors.border }}
      />
      <SkeletonBlock height={sizes.button} />
    </Skeleton>
  );
}
