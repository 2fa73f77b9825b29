import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import type { Drawing, Stroke, StrokeTool } from '../../services/api/schema';
import { getFrameStyle } from './imageStyle';
import { PageSvg } from './PageSvg';
import { getPathProps } from './pathProps';
import { StoredImage } from './StoredImage';
import { getStrokePath } from './strokePath';
import { TextStroke } from './TextStroke';

interface DrawingViewProps {
  drawing: Drawing;
  /** The width of the parent, which must be 16:10. */
  width: number;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path testID="stroke" d={getStrokePath(stroke)} {...getPathProps(stroke)} />
  );
});

function renderPath(stroke: Stroke): ReactElement {
  return <StrokePath key={stroke.id} stroke={stroke} />;
}

/** Fills its parent with a page's image, highlights, lines and texts, in that order. */
export const DrawingView = memo(function DrawingView({
  drawing,
  width,
}: DrawingViewProps) {
  const { strokes, image, imageFrame } = drawing;
  const filterStrokes = (...tools: StrokeTool[]): Stroke[] =>
    strokes.filter(stroke => tools.includes(stroke.tool));

  return (
    <View style={[StyleSheet.absoluteFill, styles.drawing]}>
      {image && imageFrame && (
        <View style={getFrameStyle(imageFrame)}>
          <StoredImage key={image.id} image={image} />
        </View>
      )}
      <PageSvg>
        {filterStrokes('highlighter').map(renderPath)}
        {filterStrokes('pen', 'shape').map(renderPath)}
      </PageSvg>
      {filterStrokes('text').map(stroke => (
        <TextStroke key={stroke.id} stroke={stroke} pageWidth={width} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
