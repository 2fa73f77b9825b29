import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing, useTheme } from '../../theme';

const LETTER_SIZE = 36;

interface OptionButtonProps {
  role: 'radio' | 'checkbox';
  letter: string;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionButton({
  role,
  letter,
  text,
  isSelected,
  onPress,
}: OptionButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={text}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.option,
        isSelected
          ? [
              styles.selected,
              {
                backgroundColor: colors.highlight,
                borderColor: colors.primary,
              },
            ]
          : {
              backgroundColor: colors.surface,
              borderColor: colors.controlBorder,
            },
      ]}
    >
      <View
        style={[
          styles.letter,
          role === 'radio' && styles.round,
          { backgroundColor: isSelected ? colors.primary : colors.fill },
        ]}
      >
        <Text
          variant="label"
          color={isSelected ? 'iconOnPrimary' : 'text'}
          allowFontScaling={false}
        >
          {letter}
        </Text>
      </View>
      <Text variant="input" style={styles.text}>
        {text}
      </Text>
      {isSelected && <Check size={sizes.icon} color={colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  selected: { padding: spacing.md, borderWidth: 2 },
  letter: {
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
  round: { borderRadius: radii.pill },
  text: { flex: 1 },
});
