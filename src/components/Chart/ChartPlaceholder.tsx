import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { CHART_HEIGHT } from './chartLayout';

/** Takes the place of a chart that has no data. */
export function ChartPlaceholder({
  message,
}: {
  message: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.fill }]}>
      <Text variant="caption" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    minHeight: CHART_HEIGHT / 2,
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.control,
  },
});
