import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { OptionRow } from '../OptionRow';
import { Sheet, type SheetControlProps } from '../Sheet';

/** Fills the tallest sheet. */
const INITIAL_ROW_COUNT = 24;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactElement;
}

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one of `options` and closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <FlatList
        role="radiogroup"
        data={options}
        keyExtractor={option => String(option.value)}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: option }) => (
          <OptionRow
            role="radio"
            leading={option.leading}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}
