import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { radii, sizes, useTheme } from '../../../theme';
import type { Playback } from './usePlayback';

const ACCESSIBILITY_STEP_COUNT = 10;
const TRACK_HEIGHT = 6;

export function Scrubber({
  playback: { durationMs, positionMs, seekTo },
}: {
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const percent = (100 * positionMs) / durationMs;

  const seekToPointer = ({ x }: { x: number }): void =>
    seekTo((durationMs * x) / width);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: seekToPointer,
    onUpdate: seekToPointer,
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t('whiteboard.replay.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(
            positionMs +
              ((actionName === 'increment' ? 1 : -1) * durationMs) /
                ACCESSIBILITY_STEP_COUNT,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View
            style={[
              styles.track,
              { width: `${percent}%`, backgroundColor: colors.primary },
            ]}
          />
        </View>
        <View
          style={[
            styles.thumb,
            { left: `${percent}%`, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: sizes.icon / 2,
  },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill },
  thumb: {
    position: 'absolute',
    width: sizes.icon,
    height: sizes.icon,
    marginLeft: -sizes.icon / 2,
    borderRadius: radii.pill,
  },
});
