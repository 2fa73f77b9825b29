import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Field, type FieldProps } from '../Field';
import { useControlStyle } from '../Field/useControlStyle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  icon: Icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const controlStyle = useControlStyle(fieldProps.error);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => onPress()}
        style={[controlStyle, styles.control]}
      >
        <Text variant="input" numberOfLines={1} style={styles.value}>
          {valueText}
        </Text>
        <Icon size={sizes.icon} color={colors.text} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
