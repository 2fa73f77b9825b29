import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Columns } from '../../components/Columns';
import { Field } from '../../components/Field';
import { FormDateField } from '../../components/FormDateField';
import { FormSheet } from '../../components/FormSheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import {
  buildSlotGroupSchema,
  formatWeekday,
  type SlotGroup,
  WEEKDAYS,
} from './slotGroups';

interface SlotGroupSheetProps {
  slotGroup: SlotGroup;
  otherGroups: SlotGroup[];
  onSave: (slotGroup: SlotGroup) => void;
  onClose: () => void;
}

export function SlotGroupSheet({
  slotGroup,
  otherGroups,
  onSave,
  onClose,
}: SlotGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildSlotGroupSchema(otherGroups)),
    defaultValues: slotGroup,
  });
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('classEditor.timetable.sheetTitle')}
      submitLabel={t('common.done')}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit(onSave)}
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
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
