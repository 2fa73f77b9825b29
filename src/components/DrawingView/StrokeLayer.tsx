import { memo } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import type { Stroke } from '../../services/api/schema';
import { PageSvg } from './PageSvg';
import { getPathProps } from './pathProps';
import { getStrokePath } from './strokePath';

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path testID="stroke" d={getStrokePath(stroke)} {...getPathProps(stroke)} />
  );
});

/** One SVG view, which repaints all of `strokes` when one of them changes. */
export const StrokeLayer = memo(
  function StrokeLayer({ strokes }: { strokes: Stroke[] }) {
    return (
      strokes.length > 0 && (
        <PageSvg>
          {strokes.map(stroke => (
            <StrokePath key={stroke.id} stroke={stroke} />
          ))}
        </PageSvg>
      )
    );
  },
  (previous, next) => shallow(previous.strokes, next.strokes),
);
