import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressCard } from '../../components/ProgressCard';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VideoPlayer } from '../../components/VideoPlayer';
import type { Media } from '../../services/api/schema';
import { formatPercent } from '../../utils/format';
import { MediaFailure, MissingMedia } from './MediaFailure';
import type { ActivityContentProps } from './types';
import { usePlaybackTracking } from './usePlaybackTracking';
import { useVideoSource } from './useVideoSource';

function TrackedVideo({
  activity,
  media,
  progress,
  onProgress,
}: ActivityContentProps & { media: Media }): ReactElement {
  const { t } = useTranslation();
  const source = useVideoSource(media);
  const { percent, ...trackingProps } = usePlaybackTracking(
    progress,
    onProgress,
  );
  const isComplete = percent === 100;

  return (
    <ScreenScrollView isRefreshable={false}>
      {source.hasFailed ? (
        <MediaFailure kind="video" onRetry={source.retryLoading} />
      ) : (
        <VideoPlayer
          {...trackingProps}
          uri={source.uri}
          title={activity.title}
          onError={source.reportFailure}
        />
      )}
      <ProgressCard
        title={t('viewer.progress')}
        trailing={<Text variant="heading">{formatPercent(percent)}</Text>}
        percent={percent}
        tone={isComplete ? 'green' : 'indigo'}
        caption={t(isComplete ? 'viewer.videoComplete' : 'viewer.videoHint')}
      />
    </ScreenScrollView>
  );
}

export function VideoContent(props: ActivityContentProps): ReactElement {
  const { media } = props.activity;
  return media ? (
    <TrackedVideo key={media.id} {...props} media={media} />
  ) : (
    <MissingMedia />
  );
}
