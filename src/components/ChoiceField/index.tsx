import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { Field, type FieldProps } from '../Field';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among a few options that are all visible. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.options}
      >
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
