import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Chip } from '../Chip';
import { OptionSheet } from '../OptionSheet';

const NO_FILTER = '';
/** Leaves the next filter in view on a phone. */
const MAX_CHIP_WIDTH = 220;

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that clears the filter. Without it, there is no such option. */
  allLabel?: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Shows the selected option, and opens a sheet of the others. */
export function FilterChip<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? allLabel ?? title}
        trailingIcon={ChevronDown}
        maxWidth={MAX_CHIP_WIDTH}
        onPress={sheet.open}
      />
      <OptionSheet<Value | typeof NO_FILTER>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={
          allLabel
            ? [{ value: NO_FILTER, label: allLabel }, ...options]
            : options
        }
        value={value ?? NO_FILTER}
        onChange={selected =>
          onChange(selected === NO_FILTER ? undefined : selected)
        }
      />
    </>
  );
}
