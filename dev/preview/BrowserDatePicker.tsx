import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/platform/types';

export function BrowserDatePicker({
  isVisible,
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  return (
    <Sheet
      isOpen={isVisible}
      onClose={onCancel}
      title={title}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onConfirm(input.current?.value || value)}
        />
      }
    >
      <input
        ref={input}
        type={mode}
        aria-label={title}
        defaultValue={value}
        style={{ padding: 12, fontSize: 16 }}
      />
    </Sheet>
  );
}
