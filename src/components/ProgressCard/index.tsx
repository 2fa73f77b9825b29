import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface ProgressCardProps {
  title: string;
  trailing?: ReactNode;
  percent: number;
  tone?: Tone;
  caption: string;
}

export function ProgressCard({
  title,
  trailing,
  percent,
  tone,
  caption,
}: ProgressCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <ProgressBar label={title} percent={percent} tone={tone} />
      <Text variant="caption" color="secondaryText">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  trailing: { flexShrink: 1 },
});
