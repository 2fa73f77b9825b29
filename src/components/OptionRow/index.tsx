import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../ListRow';

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'disabled'
> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.indicator,
        rowProps.role === 'radio' && styles.radio,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.unchecked },
      ]}
    >
      {isSelected && (
        <Check
          size={sizes.smallIcon}
          strokeWidth={3.5}
          color={colors.iconOnPrimary}
        />
      )}
    </View>
  );
  return (
    <ListRow {...rowProps} aria-checked={isSelected} indicator={indicator} />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: spacing.sm,
  },
  radio: { borderRadius: radii.pill },
});
