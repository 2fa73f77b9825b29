import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../theme';

const MAX_SPACED_SEGMENT_COUNT = 30;

interface SegmentBarProps {
  segmentColors: string[];
  style?: StyleProp<ViewStyle>;
}

/** One segment per step. It is hidden from screen readers, so a text must give the position. */
export function SegmentBar({
  segmentColors,
  style,
}: SegmentBarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        segmentColors.length <= MAX_SPACED_SEGMENT_COUNT && styles.spaced,
        style,
      ]}
    >
      {segmentColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  spaced: { gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
