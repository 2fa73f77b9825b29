import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line, such as a count or a `TextLink`. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
