import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

interface ReportCardProps {
  title: string;
  /** Shown after the title, or below it if the line is too short. */
  trailing?: ReactNode;
  /** An icon button at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function ReportCard({
  title,
  trailing,
  action,
  children,
}: ReportCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !action && styles.wrapping]}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  // The negative margin keeps the touch target from adding height to the title's line.
  action: { margin: -spacing.md },
});
