import type { ReactElement } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { Card } from '../../components/Card';
import { PdfViewer } from '../../components/PdfViewer';
import { RichText } from '../../components/RichText';
import { ScreenScrollView } from '../../components/Screen';
import { spacing } from '../../theme';
import { StoredMediaBoundary } from './StoredMediaBoundary';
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
  activity: { media, title, body },
  onComplete,
}: ActivityContentProps): ReactElement {
  if (media) {
    return (
      <StoredMediaBoundary media={media}>
        {props => (
          <PdfViewer {...props} title={title} onEndReached={onComplete} />
        )}
      </StoredMediaBoundary>
    );
  }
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
        <RichText html={body ?? ''} />
      </Card>
    </ScreenScrollView>
  );
}
