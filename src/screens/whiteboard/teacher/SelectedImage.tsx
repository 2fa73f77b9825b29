import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { getFrameStyle } from '../../../components/DrawingView/imageStyle';
import { StoredImage } from '../../../components/DrawingView/StoredImage';
import type { ImageFrame, Media } from '../../../services/api/schema';
import { radii, sizes } from '../../../theme';
import { pageColors } from '../../../theme/whiteboard';

interface SelectedImageProps {
  image: Media;
  frame: SharedValue<ImageFrame | null>;
}

/** A page's image with the outline and the corner handle that show it can be moved and resized. */
export function SelectedImage({
  image,
  frame,
}: SelectedImageProps): ReactElement {
  const frameStyle = useAnimatedStyle(() =>
    getFrameStyle(frame.get() ?? { x: 0, y: 0, width: 0, height: 0 }),
  );
  return (
    <Animated.View style={frameStyle}>
      <StoredImage key={image.id} image={image} />
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      <View style={[styles.outline, styles.handle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderColor: pageColors.selection },
  handle: {
    position: 'absolute',
    right: -sizes.icon / 2,
    bottom: -sizes.icon / 2,
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: pageColors.background,
  },
});
