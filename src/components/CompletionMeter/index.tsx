import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { formatPercent } from '../../utils/format';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface CompletionMeterProps {
  percent: number | null;
  tone: Tone;
}

export function CompletionMeter({
  percent,
  tone,
}: CompletionMeterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <Text variant="smallLabel" align="right">
        {formatPercent(percent)}
      </Text>
      <ProgressBar
        label={t('classes.homeActivities')}
        percent={percent ?? 0}
        tone={tone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { minWidth: 64, gap: spacing.xs },
});
