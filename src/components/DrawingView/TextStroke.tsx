import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Stroke } from '../../services/api/schema';
import { PAGE_WIDTH } from '../../services/whiteboard/geometry';
import { pageFont } from '../../theme/whiteboard';

interface TextStrokeProps {
  stroke: Stroke;
  pageWidth: number;
}

/** Native text, which wraps and shapes Devanagari. SVG text is laid out glyph by glyph. */
export const TextStroke = memo(function TextStroke({
  stroke,
  pageWidth,
}: TextStrokeProps) {
  const [x = 0, y = 0] = stroke.points;
  const fontSize = (stroke.width * pageWidth) / PAGE_WIDTH;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        {
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          color: stroke.color,
          fontSize,
          lineHeight: fontSize * pageFont.lineHeightScale,
        },
      ]}
    >
      {stroke.text}
    </Text>
  );
});

const styles = StyleSheet.create({
  text: { position: 'absolute', right: 0, fontFamily: pageFont.family },
});
