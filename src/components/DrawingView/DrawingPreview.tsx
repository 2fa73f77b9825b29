import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Drawing } from '../../services/api/schema';
import { PAGE_ASPECT_RATIO } from '../../services/whiteboard/geometry';
import { radii, useTheme } from '../../theme';
import { pageColors } from '../../theme/whiteboard';
import { DrawingView } from '.';

interface DrawingPreviewProps {
  /** The page is blank while this is undefined. */
  drawing: Drawing | undefined;
  style?: StyleProp<ViewStyle>;
  /** Shown on top of the page. */
  children?: ReactNode;
}

/** A whole page, as wide as its parent or as `style` says. */
export function DrawingPreview({
  drawing,
  style,
  children,
}: DrawingPreviewProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.page, { borderColor: colors.border }, style]}
    >
      {drawing && width > 0 && <DrawingView drawing={drawing} width={width} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: PAGE_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: pageColors.background,
  },
});
