import FastForward from 'lucide-react-native/icons/fast-forward';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlayerButton } from './PlayerButton';
import { SeekBar } from './SeekBar';
import type { Playback } from './usePlayback';

const SKIP_SEC = 10;
const MAIN_ICON_BY_STATUS = { playing: Pause, paused: Play, ended: RotateCcw };

interface PlayerControlsProps {
  playback: Playback;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function PlayerControls({
  playback,
  isFullScreen,
  onToggleFullScreen,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { status, isBuffering, positionSec, rate, seekTo } = playback;

  const transportButtons = (
    <View style={styles.row}>
      <PlayerButton
        icon={Rewind}
        label={t('viewer.player.skipBack', { count: SKIP_SEC })}
        onPress={() => seekTo(positionSec - SKIP_SEC)}
      />
      <PlayerButton
        isMain
        isBusy={isBuffering}
        icon={MAIN_ICON_BY_STATUS[status]}
        label={t(`viewer.player.mainAction.${status}`)}
        onPress={playback.togglePlaying}
      />
      <PlayerButton
        icon={FastForward}
        label={t('viewer.player.skipForward', { count: SKIP_SEC })}
        onPress={() => seekTo(positionSec + SKIP_SEC)}
      />
    </View>
  );

  return (
    <View style={styles.controls}>
      {!isTablet && <SeekBar playback={playback} />}
      <View style={styles.row}>
        {isTablet && transportButtons}
        {isTablet && <SeekBar playback={playback} />}
        <Touchable
          aria-label={t('viewer.player.speed', { rate })}
          onPress={playback.cycleRate}
          style={styles.rate}
        >
          <Text variant="label" color={rate === 1 ? 'onInverse' : 'accent'}>
            {`${rate}×`}
          </Text>
        </Touchable>
        {!isTablet && transportButtons}
        <PlayerButton
          icon={isFullScreen ? Minimize : Maximize}
          label={t(
            isFullScreen
              ? 'viewer.player.exitFullScreen'
              : 'viewer.player.fullScreen',
          )}
          onPress={onToggleFullScreen}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  rate: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
