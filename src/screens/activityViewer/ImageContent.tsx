import type { ReactElement } from 'react';

import { ZoomableImage } from '../../components/ZoomableImage';
import { MissingMedia } from './MediaFailure';
import { StoredMediaBoundary } from './StoredMediaBoundary';
import type { ActivityContentProps } from './types';

export function ImageContent({
  activity: { media, title },
  onComplete,
}: ActivityContentProps): ReactElement {
  return media ? (
    <StoredMediaBoundary media={media}>
      {props => <ZoomableImage {...props} title={title} onLoad={onComplete} />}
    </StoredMediaBoundary>
  ) : (
    <MissingMedia />
  );
}
