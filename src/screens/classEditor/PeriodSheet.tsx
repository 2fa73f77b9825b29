import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { FormDateField } from '../../components/FormDateField';
import { Sheet } from '../../components/Sheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import {
  buildPeriodSchema,
  formatWeekday,
  type Period,
  WEEKDAYS,
} from './periods';

interface PeriodSheetProps {
  period: Period;
  otherPeriods: Period[];
  onSave: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({
  period,
  otherPeriods,
  onSave,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildPeriodSchema(otherPeriods)),
    defaultValues: period,
  });
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('classEditor.timetable.period')}
      footer={
        <Button label={t('common.done')} onPress={handleSubmit(onSave)} />
      }
    >
      <Field
        label={t('classEditor.timetable.days')}
        error={fieldState.error?.message}
      >
        <View style={styles.weekdays}>
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              role="switch"
              label={formatWeekday(dates, weekday)}
              isSelected={field.value.includes(weekday)}
              onPress={() =>
                field.onChange(toggleItem(field.value, weekday).sort())
              }
            />
          ))}
        </View>
      </Field>
      <Columns>
        <FormDateField
          control={control}
          name="startTime"
          mode="time"
          label={t('classEditor.timetable.start')}
        />
        <FormDateField
          control={control}
          name="endTime"
          mode="time"
          label={t('classEditor.timetable.end')}
        />
      </Columns>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
