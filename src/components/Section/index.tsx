import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { Text } from '../Text';

interface SectionProps {
  title: string;
  /** A count or a `TextLink`, shown after the title or, if it is too wide, below it. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={[styles.title, hasLargeText && styles.largeTitle]}
        >
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  title: { flexGrow: 1, flexBasis: '55%', minWidth: 0 },
  largeTitle: { flexBasis: '75%' },
});
