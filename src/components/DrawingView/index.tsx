import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing, Stroke, StrokeTool } from '../../services/api/schema';
import { getFrameStyle } from './imageStyle';
import { StoredImage } from './StoredImage';
import { StrokeLayer } from './StrokeLayer';
import { TextStroke } from './TextStroke';

/** The latest lines have a layer of their own, so that a new one does not repaint a full page. */
const MAX_RECENT_LINE_COUNT = 100;

interface DrawingViewProps {
  drawing: Drawing;
  /** The width of the parent, which must be 16:10. */
  width: number;
}

/** Fills its parent with a page's image, highlights, lines and texts, in that order. */
export const DrawingView = memo(function DrawingView({
  drawing,
  width,
}: DrawingViewProps) {
  const { strokes, image, imageFrame } = drawing;
  const filterStrokes = (...tools: StrokeTool[]): Stroke[] =>
    strokes.filter(stroke => tools.includes(stroke.tool));
  const lines = filterStrokes('pen', 'shape');
  const firstRecentIndex =
    lines.length - (lines.length % MAX_RECENT_LINE_COUNT);

  return (
    <View style={[StyleSheet.absoluteFill, styles.drawing]}>
      {image && imageFrame && (
        <View style={getFrameStyle(imageFrame)}>
          <StoredImage key={image.id} image={image} />
        </View>
      )}
      <StrokeLayer
        strokes={[
          ...filterStrokes('highlighter'),
          ...lines.slice(0, firstRecentIndex),
        ]}
      />
      <StrokeLayer strokes={lines.slice(firstRecentIndex)} />
      {filterStrokes('text').map(stroke => (
        <TextStroke key={stroke.id} stroke={stroke} pageWidth={width} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
