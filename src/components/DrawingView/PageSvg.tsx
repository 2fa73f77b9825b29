import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { PAGE_HEIGHT, PAGE_WIDTH } from '../../services/whiteboard/geometry';
import { PATH_SCALE } from './paths';

interface PageSvgProps {
  children: ReactNode;
}

/** Fills its parent, and draws `children` in page units multiplied by `PATH_SCALE`. */
export function PageSvg({ children }: PageSvgProps): ReactElement {
  return (
    <Svg
      testID="page-layer"
      width="100%"
      height="100%"
      viewBox={`0 0 ${PAGE_WIDTH * PATH_SCALE} ${PAGE_HEIGHT * PATH_SCALE}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
