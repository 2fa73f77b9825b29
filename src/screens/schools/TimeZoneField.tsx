import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/PickerField';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { TimeZoneList } from './TimeZoneList';
import { formatCurrentTime, formatTimeZone } from './timeZones';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function selectTimeZone(timeZone: string): void {
    sheet.close();
    onChange(timeZone);
  }

  return (
    <>
      <PickerField
        label={t('schools.timeZone.label')}
        valueText={formatTimeZone(value)}
        hint={t('schools.timeZone.currentTime', {
          time: formatCurrentTime(value),
        })}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isScrollable={false}
        title={t('schools.timeZone.label')}
      >
        <TimeZoneList value={value} onChange={selectTimeZone} />
      </Sheet>
    </>
  );
}
