import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  Modal,
  Pressable,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODAL_ORIENTATIONS } from '../../platform/modalOrientations';
import { brandColors, radii, spacing, useTheme } from '../../theme';

const HIDE_DELAY_MS = 3000;

interface FullScreenPlayerProps {
  video: ReactNode;
  controls: ReactNode;
  isPlaying: boolean;
  onClose: () => void;
}

/** A tap toggles the controls. They also hide during playback, unless a screen reader is on. */
export function FullScreenPlayer({
  video,
  controls,
  isPlaying,
  onClose,
}: FullScreenPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isTouched, setIsTouched] = useState(false);
  const shouldHideControls = areControlsVisible && isPlaying && !isTouched;

  useEffect(() => {
    if (!shouldHideControls) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        void AccessibilityInfo.isScreenReaderEnabled().then(
          setAreControlsVisible,
        ),
      HIDE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [shouldHideControls]);

  return (
    <Modal
      visible
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <View style={styles.screen}>
        {video}
        <Pressable
          role="button"
          aria-label={t('viewer.player.toggleControls')}
          onPress={() => setAreControlsVisible(!areControlsVisible)}
          style={StyleSheet.absoluteFill}
        />
        {(areControlsVisible || !isPlaying) && (
          <View
            onTouchStart={() => setIsTouched(true)}
            onTouchEnd={() => setIsTouched(false)}
            style={[
              styles.controls,
              { left, right, bottom, backgroundColor: colors.inverseSurface },
            ]}
          >
            {controls}
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandColors.navy },
  controls: {
    position: 'absolute',
    margin: spacing.md,
    borderRadius: radii.bar,
  },
});
