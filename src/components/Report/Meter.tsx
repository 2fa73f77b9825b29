import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../../theme';
import { formatScorePercent } from '../../utils/scores';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface MeterProps {
  label: string;
  percent: number | null;
  tone: Tone;
}

/** A percentage with its bar beside it, for a table cell. Without data there is no bar. */
export function InlineMeter({
  label,
  percent,
  tone,
}: MeterProps): ReactElement {
  return (
    <View style={styles.inline}>
      <Text variant="label" style={styles.inlineValue}>
        {formatScorePercent(percent)}
      </Text>
      {percent !== null && (
        <ProgressBar
          label={label}
          percent={percent}
          tone={tone}
          style={styles.fill}
        />
      )}
    </View>
  );
}

/** One bar of a horizontal bar chart, under its label and value. */
export function LabelledMeter({
  label,
  percent,
  tone,
  caption,
}: MeterProps & { caption?: string }): ReactElement {
  return (
    <View accessible role="group" style={styles.labelled}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.fill}>
          {label}
        </Text>
        <Text variant="label">{formatScorePercent(percent)}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} percent={percent ?? 0} tone={tone} />
      </View>
      {caption ? (
        <Text variant="caption" color="secondaryText" numberOfLines={3}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  inlineValue: { minWidth: sizes.field },
  labelled: { gap: spacing.xs },
  heading: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
