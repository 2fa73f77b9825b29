import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';

/** The width of a panel with two columns of buttons. */
export const TOOL_RAIL_WIDTH = 2 * (sizes.touchTarget + spacing.xs + 1);

export function ToolPanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
