import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

interface GridProps {
  minColumnWidth: number;
  children: ReactNode;
}

/** Lays `children` out in as many equal columns as fit. */
export function Grid({ minColumnWidth, children }: GridProps): ReactElement {
  const [width, setWidth] = useState(0);
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const columnCount = Math.max(
    1,
    Math.floor(width / (minColumnWidth * textScale + spacing.md)),
  );
  return (
    <View
      style={styles.grid}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[
              styles.cell,
              { width: `${Math.floor(10_000 / columnCount) / 100}%` },
            ]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
