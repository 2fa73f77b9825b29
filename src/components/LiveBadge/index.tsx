import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { brandColors, radii, spacing } from '../../theme';
import { Text } from '../Text';

const DOT_SIZE = 6;

export function LiveBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="badge" color="onInverse">
        {t('whiteboard.live')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: brandColors.live,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
  },
});
