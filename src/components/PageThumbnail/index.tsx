import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '../../services/api/schema';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { DrawingPreview } from '../DrawingView/DrawingPreview';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface PageSelectorProps {
  /** An item is undefined while its page loads. */
  pages: (Drawing | undefined)[];
  pageIndex: number;
  onSelectPage: (pageIndex: number) => void;
}

interface PageThumbnailProps {
  page: Drawing | undefined;
  index: number;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function PageThumbnail({
  page,
  index,
  isSelected,
  onPress,
  role = 'radio',
}: PageThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={t('whiteboard.pages.number', { number: index + 1 })}
      onPress={onPress}
      style={[styles.thumbnail, isSelected && { borderColor: colors.primary }]}
    >
      <DrawingPreview drawing={page} />
      <View
        style={[
          styles.number,
          { backgroundColor: isSelected ? colors.primary : colors.fill },
        ]}
      >
        {role === 'checkbox' && isSelected && (
          <Check size={sizes.smallIcon} color={colors.onPrimary} />
        )}
        <Text
          variant="badge"
          color={isSelected ? 'onPrimary' : 'secondaryText'}
        >
          {index + 1}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  number: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
});
