import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  PixelRatio,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { PAGE_ASPECT_RATIO } from '../../services/whiteboard/geometry';
import { radii, spacing, useTheme } from '../../theme';
import { pageColors } from '../../theme/whiteboard';
import { IconButton } from '../IconButton';
import { type PointerHandlers, usePageGestures } from './usePageGestures';
import {
  FITTED_VIEWPORT,
  getFittedWidth,
  panViewport,
  type Size,
} from './viewport';

/** A native SVG view is a bitmap of its size, so this bounds the memory of a zoomed page. */
const MAX_BITMAP_WIDTH_PIXELS = 2800;

interface ZoomablePageProps {
  /** Read by screen readers. */
  label: string;
  /** Renders layers that fill a page of `width` dp. */
  children: (width: number) => ReactNode;
  pointerHandlers?: PointerHandlers;
}

/** Fits a 16:10 page into the space that it is given. Two fingers zoom and move it. */
export function ZoomablePage({
  label,
  children,
  pointerHandlers,
}: ZoomablePageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [container, setContainer] = useState<Size>({ width: 0, height: 0 });
  const [settledZoom, setSettledZoom] = useState(1);
  const viewport = useSharedValue(FITTED_VIEWPORT);
  const gesture = usePageGestures({
    viewport,
    container,
    handlers: pointerHandlers,
    onZoomEnd: setSettledZoom,
  });
  const viewportStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  // After a pinch the content is drawn larger and scaled down again, which keeps it sharp.
  const width = getFittedWidth(container);
  const contentWidth = Math.max(
    width,
    Math.min(width * settledZoom, MAX_BITMAP_WIDTH_PIXELS / PixelRatio.get()),
  );

  function updateContainer({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void {
    const size = { width: layout.width, height: layout.height };
    setContainer(size);
    viewport.set(panViewport(viewport.get(), size, { x: 0, y: 0 }));
  }

  function resetZoom(): void {
    viewport.set(FITTED_VIEWPORT);
    setSettledZoom(1);
  }

  return (
    <View
      testID="page-viewport"
      onLayout={updateContainer}
      style={styles.container}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.centred]}
        >
          <Animated.View style={[styles.untouchable, viewportStyle]}>
            <View
              accessible
              role="img"
              aria-label={label}
              style={[
                styles.page,
                styles.centred,
                getPageSize(width),
                { borderColor: colors.border },
              ]}
            >
              {width > 0 && (
                <View
                  style={[
                    getPageSize(contentWidth),
                    { transform: [{ scale: width / contentWidth }] },
                  ]}
                >
                  {children(contentWidth)}
                </View>
              )}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {settledZoom > 1 && (
        <View style={styles.resetButton}>
          <IconButton
            icon={Minimize2}
            label={t('whiteboard.resetZoom')}
            onPress={resetZoom}
          />
        </View>
      )}
    </View>
  );
}

function getPageSize(width: number): Size {
  return { width, height: width / PAGE_ASPECT_RATIO };
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', borderRadius: radii.control },
  centred: { alignItems: 'center', justifyContent: 'center' },
  untouchable: { pointerEvents: 'none' },
  page: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: pageColors.background,
  },
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
