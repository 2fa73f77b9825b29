import { type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressCard } from '../../components/ProgressCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInNarrowScrollView } from '../../components/Screen';
import { BottomInsetContext } from '../../components/Screen/BottomInsetContext';
import { useStoredMedia } from '../../hooks/queries/useMediaFiles';
import { useLayout } from '../../hooks/useLayout';
import type { Media } from '../../services/api/schema';
import { formatFileSize } from '../../utils/format';
import { MediaFailure } from './MediaFailure';

interface StoredMediaBoundaryProps {
  media: Media;
  children: (props: { uri: string; onError: () => void }) => ReactNode;
}

/** Fills the screen with a viewer of `media` once the file is on the device. */
export function StoredMediaBoundary({
  media,
  children,
}: StoredMediaBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const bottomInset = use(BottomInsetContext);
  const { uriQuery, receivedBytes } = useStoredMedia(media);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return renderInNarrowScrollView(
      <MediaFailure kind={media.kind} onRetry={() => setHasFailed(false)} />,
    );
  }
  return (
    <QueryBoundary
      query={uriQuery}
      renderFallback={renderInNarrowScrollView}
      skeleton={
        <ProgressCard
          title={t('common.loading')}
          percent={(100 * receivedBytes) / media.sizeBytes}
          caption={t('study.downloads.progress', {
            stored: formatFileSize(receivedBytes),
            total: formatFileSize(media.sizeBytes),
          })}
        />
      }
    >
      {uri => (
        <View
          key={uri}
          style={[
            styles.viewer,
            { marginHorizontal: gutter, marginBottom: bottomInset + gutter },
          ]}
        >
          {children({ uri, onError: () => setHasFailed(true) })}
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
