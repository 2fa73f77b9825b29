import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { sizes, spacing, useTheme } from '../../../theme';
import { formatClock } from '../../../utils/format';
import type { Playback } from './usePlayback';

export function ReplayControls({
  playback,
}: {
  playback: Playback;
}): ReactElement {
  const { t } = useTranslation();
  const { durationMs, positionMs, isPlaying, speed } = playback;
  const { colors } = useTheme();
  const timeText = `${formatClock(positionMs / 1000)} / ${formatClock(durationMs / 1000)}`;
  const playLabel = t(
    positionMs < durationMs
      ? 'whiteboard.replay.play'
      : 'whiteboard.replay.action',
  );

  return (
    <Card style={styles.card}>
      <Slider
        aria-label={t('whiteboard.replay.position')}
        aria-valuetext={timeText}
        value={positionMs}
        maximumValue={durationMs}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.primary}
        tapToSeek
        style={styles.slider}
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
  slider: { height: sizes.touchTarget },
  time: { flex: 1 },
});
