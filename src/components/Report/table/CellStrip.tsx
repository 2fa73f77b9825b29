import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../../hooks/useLayout';
import { radii, spacing, useTheme } from '../../../theme';
import { Columns } from '../../Columns';
import { Text } from '../../Text';

interface Cell {
  key: string;
  label: string;
  text: string;
}

/** A row's values with their column names, for a window that has no room for columns. */
export function CellStrip({ cells }: { cells: Cell[] }): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.strip, { backgroundColor: colors.fill }]}>
      <Columns>
        {cells.map(({ key, label, text }) => (
          <View key={key} style={hasLargeText && styles.line}>
            <Text variant="label" align="center">
              {text}
            </Text>
            <Text
              variant="badge"
              color="secondaryText"
              align={hasLargeText ? undefined : 'center'}
              style={hasLargeText && styles.lineLabel}
            >
              {label}
            </Text>
          </View>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.sm, borderRadius: radii.control },
  line: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm },
  lineLabel: { flex: 1 },
});
