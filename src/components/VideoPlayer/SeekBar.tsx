import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatClock } from '../../utils/format';
import { Scrubber } from '../Scrubber';
import { Text } from '../Text';
import type { Playback } from './usePlayback';

export function SeekBar({
  playback: { positionSec, durationSec, seekTo },
}: {
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation();
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;
  const timeText = `${formatClock(shownSec)} / ${formatClock(durationSec)}`;

  return (
    <View style={styles.bar}>
      <Text variant="badge" color="onInverse" style={styles.time}>
        {timeText}
      </Text>
      <Scrubber
        isOnInverseSurface
        label={t('viewer.player.position')}
        valueText={timeText}
        value={Math.min(shownSec, durationSec)}
        maximumValue={Math.max(durationSec, 1)}
        style={styles.slider}
        onSlidingStart={setDraggedSec}
        onValueChange={value =>
          draggedSec !== undefined && setDraggedSec(value)
        }
        onSeek={value => {
          setDraggedSec(undefined);
          seekTo(value);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  time: { minWidth: 2 * spacing.xxl + spacing.sm },
  slider: { flex: 1 },
});
