import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { FormDateField } from '../FormDateField';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';
import { dateRangeSchema, type Period, PRESET_DAY_COUNTS } from './periods';

interface PeriodSheetProps {
  period: Period;
  onSelect: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({
  period,
  onSelect,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isPreset = 'dayCount' in period;
  const [isCustom, setIsCustom] = useState(!isPreset);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: isPreset
      ? {
          startDate: dates.getDate(1 - period.dayCount),
          endDate: dates.getDate(),
        }
      : period,
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reports.period.title')}
      footer={
        isCustom && (
          <Button
            variant="accent"
            label={t('reports.period.apply')}
            onPress={handleSubmit(onSelect)}
          />
        )
      }
    >
      <View role="radiogroup">
        {PRESET_DAY_COUNTS.map(dayCount => (
          <OptionRow
            key={dayCount}
            role="radio"
            title={t('reports.period.lastDays', { dayCount })}
            isSelected={!isCustom && isPreset && period.dayCount === dayCount}
            onPress={() => onSelect({ dayCount })}
          />
        ))}
        <OptionRow
          role="radio"
          title={t('reports.period.custom')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && (
        <Columns>
          <FormDateField
            control={control}
            name="startDate"
            mode="date"
            label={t('reports.period.from')}
          />
          <FormDateField
            control={control}
            name="endDate"
            mode="date"
            label={t('reports.period.to')}
          />
        </Columns>
      )}
    </Sheet>
  );
}
