import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { brandColors, radii } from '../../theme';
import { formatPercent } from '../../utils/format';
import type { ActivityContentProps } from './types';
import { usePlaybackTracking } from './usePlaybackTracking';

export function VideoContent({
  activity,
  progress,
  onProgress,
}: ActivityContentProps): ReactElement {
  const { t } = useTranslation();
  const player = useRef<VideoRef>(null);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { percent, getResumePosition, videoEvents } = usePlaybackTracking(
    progress,
    onProgress,
  );
  const url = activity.mediaUrl;
  const isComplete = percent === 100;

  return (
    <ScreenScrollView isNarrow isRefreshable={false}>
      {url === null || url === failedUrl ? (
        <EmptyState
          isCompact
          icon={VideoOff}
          title={t('viewer.videoFailed')}
          message={t('viewer.videoFailedMessage')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => setFailedUrl(null)}
          />
        </EmptyState>
      ) : (
        <View style={styles.frame}>
          <Video
            {...videoEvents}
            ref={player}
            controls
            source={{ uri: url }}
            aria-label={activity.title}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            style={StyleSheet.absoluteFill}
            onLoad={event => {
              videoEvents.onLoad(event);
              player.current?.seek(getResumePosition());
            }}
            onError={() => setFailedUrl(url)}
          />
        </View>
      )}
      <Card>
        <View style={styles.progressHeader}>
          <Text variant="label">{t('viewer.progress')}</Text>
          <Text variant="heading">{formatPercent(percent)}</Text>
        </View>
        <ProgressBar
          label={t('viewer.progress')}
          percent={percent}
          tone={isComplete ? 'green' : 'indigo'}
        />
        <Text variant="caption" color="secondaryText">
          {t(isComplete ? 'viewer.videoComplete' : 'viewer.videoHint')}
        </Text>
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: brandColors.ink,
  },
  progressHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
