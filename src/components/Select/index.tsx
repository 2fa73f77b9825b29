import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { type Option, OptionSheet } from '../OptionSheet';

interface SelectProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `label` is that of the selected option, or `title` if none is selected. */
  renderTrigger: (label: string, openSheet: () => void) => ReactElement;
}

/** A trigger that shows the selected option and opens an `OptionSheet`. */
export function Select<Value>({
  renderTrigger,
  ...sheetProps
}: SelectProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      {renderTrigger(selectedOption?.label ?? title, sheet.open)}
      <OptionSheet
        {...sheetProps}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
