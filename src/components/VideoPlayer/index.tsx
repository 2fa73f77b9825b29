import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import { useDisclosure } from '../../hooks/useDisclosure';
import { radii, useTheme } from '../../theme';
import { FullScreenPlayer } from './FullScreenPlayer';
import { PlayerControls } from './PlayerControls';
import { type PlaybackListeners, usePlayback } from './usePlayback';

const ASPECT_RATIO = 16 / 9;
/** Keeps the whole player in view on a phone that is held sideways. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.52;

interface VideoPlayerProps extends PlaybackListeners {
  uri: string | undefined;
  title: string;
  initialPositionSec: number;
  onError: () => void;
}

export function VideoPlayer({
  uri,
  title,
  initialPositionSec,
  onError,
  ...listeners
}: VideoPlayerProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const playback = usePlayback(video, initialPositionSec, listeners);
  const fullScreen = useDisclosure();
  const { height } = useWindowDimensions();

  const { colors } = useTheme();

  const videoView = uri !== undefined && (
    <Video
      {...playback.videoProps}
      ref={video}
      source={{ uri }}
      aria-label={title}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={styles.video}
      onError={onError}
    />
  );
  const controls = (
    <PlayerControls
      playback={playback}
      isFullScreen={fullScreen.isOpen}
      onToggleFullScreen={
        fullScreen.isOpen ? fullScreen.close : fullScreen.open
      }
    />
  );

  if (fullScreen.isOpen) {
    return (
      <FullScreenPlayer
        video={videoView}
        controls={controls}
        isPlaying={playback.status === 'playing'}
        onClose={fullScreen.close}
      />
    );
  }
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.inverseSurface,
          borderColor: colors.inverseSurface,
        },
      ]}
    >
      <View
        style={[
          styles.viewport,
          { maxWidth: height * MAX_WINDOW_HEIGHT_FRACTION * ASPECT_RATIO },
        ]}
      >
        {videoView}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={playback.togglePlaying}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  viewport: { width: '100%', alignSelf: 'center', aspectRatio: ASPECT_RATIO },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
