import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Scrubber } from '../../../components/Scrubber';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatClock } from '../../../utils/format';
import type { Playback } from './usePlayback';

export function ReplayControls({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation();
  const { durationMs, positionMs, isPlaying, speed } = playback;
  const timeText = [positionMs, durationMs]
    .map(timeMs => formatClock(Math.ceil(timeMs / 1000)))
    .join(' / ');
  const playLabel = t(
    positionMs < durationMs
      ? 'whiteboard.replay.play'
      : 'whiteboard.replay.action',
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Scrubber
          label={t('whiteboard.replay.position')}
          valueText={timeText}
          value={positionMs}
          maximumValue={durationMs}
          onValueChange={playback.seekTo}
          onSeek={playback.seekTo}
          style={styles.scrubber}
        />
        <Text
          variant="caption"
          color="secondaryText"
          align="right"
          style={styles.time}
        >
          {timeText}
        </Text>
      </View>
      <View style={styles.row}>
        <Button
          variant="accent"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('whiteboard.replay.pause') : playLabel}
          onPress={playback.togglePlaying}
          style={styles.playButton}
        />
        <Button
          variant="secondary"
          label={t('whiteboard.replay.speed', { speed })}
          onPress={playback.cycleSpeed}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  scrubber: { flex: 1 },
  time: { minWidth: 3 * spacing.xl },
  playButton: { flexGrow: 1 },
});
