import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentBar } from '../../components/SegmentBar';
import { Text } from '../../components/Text';
import { sizes, spacing, useTheme } from '../../theme';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({
  stepIndex,
  stepCount,
}: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.indicator}>
      <Text variant="smallLabel" aria-live="polite">
        {t('schools.onboarding.step', {
          step: stepIndex + 1,
          total: stepCount,
        })}
      </Text>
      <SegmentBar
        segmentColors={Array.from({ length: stepCount }, (_, index) =>
          index <= stepIndex ? colors.primary : colors.floatingSurface,
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, maxWidth: sizes.authColumnWidth, gap: spacing.xs },
});
