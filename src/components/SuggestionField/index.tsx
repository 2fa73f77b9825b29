import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { FieldProps } from '../Field';
import { IconButton } from '../IconButton';
import { OptionSheet } from '../OptionSheet';
import { TextField } from '../TextField';

interface SuggestionFieldProps extends FieldProps {
  suggestions: string[] | undefined;
  value: string;
  onChangeText: (value: string) => void;
}

/** Free text, with a list of the values that are already in use. */
export function SuggestionField({
  suggestions = [],
  ...fieldProps
}: SuggestionFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { label, value, onChangeText } = fieldProps;
  const openButton = (
    <IconButton
      variant="plain"
      icon={ChevronDown}
      label={t('common.suggestionsFor', { label })}
      onPress={sheet.open}
    />
  );

  return (
    <>
      <TextField
        {...fieldProps}
        maxLength={60}
        action={suggestions.length > 0 && openButton}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={suggestions.map(suggestion => ({
          value: suggestion,
          label: suggestion,
        }))}
        value={value}
        onChange={onChangeText}
      />
    </>
  );
}
