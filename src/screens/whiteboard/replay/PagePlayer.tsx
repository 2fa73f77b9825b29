import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawingView } from '../../../components/DrawingView';
import { ZoomablePage } from '../../../components/ZoomablePage';
import { useLayout } from '../../../hooks/useLayout';
import type { Drawing } from '../../../services/api/schema';
import { EMPTY_PAGE } from '../../../services/whiteboard/operations';
import { spacing } from '../../../theme';
import { useWhiteboardLayout } from '../useWhiteboardLayout';
import { ReplayControls } from './ReplayControls';
import { buildTimeline, getReplayFrame } from './timeline';
import { usePlayback } from './usePlayback';

const SIDE_PANE_WIDTH = 300;
const FOOTER_CONTROLS_WIDTH = 400;

interface PagePlayerProps {
  page: Drawing;
  shouldAutoplay: boolean;
  thumbnails: ReactNode;
  polls: ReactElement[];
}

/** Shows a page, and replays it stroke by stroke. */
export function PagePlayer({
  page,
  shouldAutoplay,
  thumbnails,
  polls,
}: PagePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const { isPortrait, isPhoneLandscape } = useWhiteboardLayout();
  const isTabletLandscape = !isPortrait && !isPhoneLandscape;
  const insets = useSafeAreaInsets();
  const timeline = useMemo(() => buildTimeline(page.strokes), [page.strokes]);
  const playback = usePlayback(timeline, shouldAutoplay);
  const { finishedCount, partialStroke } = getReplayFrame(
    timeline,
    playback.positionMs,
  );
  const finishedPart = useMemo(
    () => ({ ...page, strokes: page.strokes.slice(0, finishedCount) }),
    [page, finishedCount],
  );
  const controls = timeline.durationMs > 0 && (
    <ReplayControls playback={playback} />
  );

  return (
    <View
      style={[
        styles.player,
        isPhoneLandscape && styles.horizontal,
        {
          paddingHorizontal: gutter,
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <View style={[styles.player, styles.horizontal]}>
        <ZoomablePage label={t('whiteboard.title')}>
          {width => (
            <>
              <DrawingView drawing={finishedPart} width={width} />
              <DrawingView
                drawing={{
                  ...EMPTY_PAGE,
                  strokes: partialStroke ? [partialStroke] : [],
                }}
                width={width}
              />
            </>
          )}
        </ZoomablePage>
        {isTabletLandscape && polls.length > 0 && (
          <ScrollView
            style={styles.paneBeside}
            contentContainerStyle={[styles.paneContent, styles.centred]}
          >
            {polls}
          </ScrollView>
        )}
      </View>
      {isTabletLandscape ? (
        <View style={styles.footer}>
          <View style={styles.footerControls}>{controls}</View>
          {thumbnails && (
            <View style={styles.footerThumbnails}>{thumbnails}</View>
          )}
        </View>
      ) : (
        <ScrollView
          style={isPortrait ? styles.paneBelow : styles.paneBeside}
          contentContainerStyle={styles.paneContent}
        >
          {controls}
          {thumbnails}
          {polls}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, gap: spacing.lg },
  horizontal: { flexDirection: 'row' },
  paneBelow: { flexGrow: 0, maxHeight: '55%' },
  paneBeside: { flexGrow: 0, width: SIDE_PANE_WIDTH },
  paneContent: { gap: spacing.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  footerControls: { width: FOOTER_CONTROLS_WIDTH },
  footerThumbnails: { flexShrink: 1 },
});
