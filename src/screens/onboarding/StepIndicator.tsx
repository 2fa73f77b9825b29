import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentBar } from '../../components/SegmentBar';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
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
  const { isTablet } = useLayout();
  return (
    <View style={[styles.container, isTablet && styles.centred]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center' },
  // Mirrors the back button and its gap, so that the indicator aligns with the form.
  centred: { marginRight: sizes.touchTarget + spacing.lg },
  indicator: {
    width: '100%',
    maxWidth: sizes.authColumnWidth,
    gap: spacing.xs,
  },
});
