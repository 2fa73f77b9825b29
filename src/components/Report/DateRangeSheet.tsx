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
import {
  dateRangeSchema,
  type DateRangeSelection,
  PRESET_DAY_COUNTS,
} from './dateRanges';

interface DateRangeSheetProps {
  dateRange: DateRangeSelection;
  onSelect: (dateRange: DateRangeSelection) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  dateRange,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isPreset = 'dayCount' in dateRange;
  const [isCustom, setIsCustom] = useState(!isPreset);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: isPreset
      ? {
          startDate: dates.getDate(1 - dateRange.dayCount),
          endDate: dates.getDate(),
        }
      : dateRange,
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reports.dateRange.title')}
      footer={
        isCustom && (
          <Button
            variant="accent"
            label={t('reports.dateRange.apply')}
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
            title={t('reports.dateRange.lastDays', { dayCount })}
            isSelected={
              !isCustom && isPreset && dateRange.dayCount === dayCount
            }
            onPress={() => onSelect({ dayCount })}
          />
        ))}
        <OptionRow
          role="radio"
          title={t('reports.dateRange.custom')}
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
            label={t('reports.dateRange.from')}
          />
          <FormDateField
            control={control}
            name="endDate"
            mode="date"
            label={t('reports.dateRange.to')}
          />
        </Columns>
      )}
    </Sheet>
  );
}
