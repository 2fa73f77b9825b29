import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { DateField } from '../../components/DateField';
import { FormDateField } from '../../components/FormDateField';
import { calculateDueDate, type DatesForm } from './assignmentForm';

/** Needs the `FormProvider` of a form that has the fields of `DatesForm`. */
export function AssignmentDateFields(): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<DatesForm>();
  const startDate = useWatch({ control, name: 'startDate' });

  function changeStartDate(newStartDate: string): void {
    const dueDate = calculateDueDate(getValues(), newStartDate);
    setValue('startDate', newStartDate, { shouldDirty: true });
    setValue('dueDate', dueDate, { shouldValidate: true });
  }

  return (
    <>
      <DateField
        value={startDate}
        onChange={changeStartDate}
        mode="date"
        label={t('assign.startDate')}
        hint={t('assign.startDateHint')}
      />
      <Columns>
        <FormDateField
          control={control}
          name="dueDate"
          mode="date"
          label={t('assign.dueDate')}
        />
        <FormDateField
          control={control}
          name="dueTime"
          mode="time"
          label={t('assign.dueTime')}
        />
      </Columns>
    </>
  );
}
