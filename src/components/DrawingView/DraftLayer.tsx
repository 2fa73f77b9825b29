import type { ReactElement } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { StrokeStyle } from '../../services/api/schema';
import type { Sample } from '../../services/whiteboard/geometry';
import { PageSvg } from './PageSvg';
import { getPathProps } from './pathProps';
import { buildDraftOutline, buildLinePath } from './paths';

const EMPTY_PATH = 'M0 0';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DraftLayerProps {
  style: StrokeStyle;
  samples: Pick<SharedValue<Sample[]>, 'get'>;
}

/**
 * Draws the unfinished stroke on the UI thread. It has an SVG view of its own, because a native SVG
 * view repaints all its paths when one changes.
 */
export function DraftLayer({ style, samples }: DraftLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const points = samples.get();
    if (points.length === 0) {
      return { d: EMPTY_PATH };
    }
    return {
      d:
        style.tool === 'pen'
          ? buildDraftOutline(points, style.width)
          : buildLinePath(style, points),
    };
  });
  return (
    <PageSvg>
      <AnimatedPath
        testID="draft"
        animatedProps={animatedProps}
        {...getPathProps(style)}
      />
    </PageSvg>
  );
}
