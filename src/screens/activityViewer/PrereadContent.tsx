import type { ReactElement } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { Card } from '../../components/Card';
import { RichText } from '../../components/RichText';
import { ScreenScrollView } from '../../components/Screen';
import { spacing } from '../../theme';
import type { ActivityContentProps } from './types';

function isScrolledToEnd({
  contentOffset,
  layoutMeasurement,
  contentSize,
}: NativeScrollEvent): boolean {
  return (
    contentOffset.y > 0 &&
    contentOffset.y + layoutMeasurement.height >=
      contentSize.height - spacing.xl
  );
}

export function PrereadContent({
  activity,
  onComplete,
}: ActivityContentProps): ReactElement {
  return (
    <ScreenScrollView
      isNarrow
      isRefreshable={false}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        if (isScrolledToEnd(nativeEvent)) {
          onComplete?.();
        }
      }}
    >
      <Card>
        <RichText html={activity.body ?? ''} />
      </Card>
    </ScreenScrollView>
  );
}
