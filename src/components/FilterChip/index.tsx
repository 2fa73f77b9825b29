import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { Chip } from '../Chip';
import type { Option } from '../OptionSheet';
import { Select } from '../Select';

/** Leaves the next filter in view on a phone. */
const MAX_CHIP_WIDTH = 220;
const MAX_LARGE_TEXT_CHIP_WIDTH = 290;

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that clears the filter. Without it, there is no such option. */
  allLabel?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  allLabel,
  options,
  ...selectProps
}: FilterChipProps<Value>): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Select
      {...selectProps}
      options={
        allLabel ? [{ value: undefined, label: allLabel }, ...options] : options
      }
      renderTrigger={(label, openSheet) => (
        <Chip
          label={label}
          trailingIcon={ChevronDown}
          maxWidth={hasLargeText ? MAX_LARGE_TEXT_CHIP_WIDTH : MAX_CHIP_WIDTH}
          onPress={openSheet}
        />
      )}
    />
  );
}
