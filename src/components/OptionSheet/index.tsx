import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../OptionRow';
import { Sheet, type SheetControlProps } from '../Sheet';

interface OptionSheetProps<Value extends string> extends SheetControlProps {
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one of `options` and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
