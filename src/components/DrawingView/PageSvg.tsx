import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { PAGE_HEIGHT, PAGE_WIDTH } from '../../services/whiteboard/geometry';

interface PageSvgProps {
  children: ReactNode;
}

/** Fills its parent, and draws `children` in page units. */
export function PageSvg({ children }: PageSvgProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
