import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { WEB_URL_INPUT_PROPS, webUrlSchema } from '../../utils/webUrl';
import type { ActivityFieldProps } from './types';

export function LinkField({
  activity,
  onChange,
}: ActivityFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const text = activity.linkUrl ?? '';
  const [issue] = webUrlSchema.safeParse(text).error?.issues ?? [];
  return (
    <TextField
      {...WEB_URL_INPUT_PROPS}
      icon={Link}
      label={t('common.webAddress')}
      hint={t('planEditor.linkHint')}
      error={isFocused || text === '' ? undefined : issue?.message}
      value={text}
      onChangeText={linkUrl => onChange({ linkUrl })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
