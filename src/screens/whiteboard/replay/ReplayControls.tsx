import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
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
  const timeText = `${formatClock(positionMs / 1000)} / ${formatClock(durationMs / 1000)}`;
  const playLabel = t(
    positionMs < durationMs
      ? 'whiteboard.replay.play'
      : 'whiteboard.replay.action',
  );

  return (
    <Card style={styles.card}>
      <Scrubber
        label={t('whiteboard.replay.position')}
        aria-valuetext={timeText}
        value={positionMs}
        maximumValue={durationMs}

        onValueChange={playback.seekTo}
      />
      <View style={styles.row}>
        <Button
          variant="accent"
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? t('whiteboard.replay.pause') : playLabel}
          onPress={playback.togglePlaying}
        />
        <Text
          variant="caption"
          color="secondaryText"
          align="center"
          style={styles.time}
        >
          {timeText}
        </Text>
        <Chip label={`${speed}×`} onPress={playback.cycleSpeed} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flex: 1 },
});
