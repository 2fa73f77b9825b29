import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { radii, spacing } from '../../theme/metrics';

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
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index <= stepIndex ? colors.primary : colors.surface,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1, gap: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: spacing.sm, borderRadius: radii.pill },
});
