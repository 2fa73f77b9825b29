import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Illustration } from '../EmptyState/Illustration';
import { Text } from '../Text';

const ILLUSTRATION_HEIGHT = 80;

interface ChartPlaceholderProps {
  message: string;
  icon?: LucideIcon;
}

/** Replaces a chart that has no data. */
export function ChartPlaceholder({
  message,
  icon = ChartColumn,
}: ChartPlaceholderProps): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Illustration icon={icon} height={ILLUSTRATION_HEIGHT} />
      <Text variant="caption" color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
