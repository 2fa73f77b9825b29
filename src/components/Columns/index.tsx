import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';

interface ColumnsProps {
  children: ReactNode;
}

/** Gives each child an equal share of one row or, with large text, a row of its own. */
export function Columns({ children }: ColumnsProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.columns, !hasLargeText && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={!hasLargeText && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
