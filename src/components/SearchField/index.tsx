import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={X}
      label={t('common.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      action={props.value !== '' && clearButton}
    />
  );
}
