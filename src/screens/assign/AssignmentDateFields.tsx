import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { FormDateField } from '../../components/FormDateField';
import type { DatesForm } from './assignmentForm';

/** Needs the `FormProvider` of a form that has the fields of `DatesForm`. */
export function AssignmentDateFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DatesForm>();
  return (
    <>
      <FormDateField
        control={control}
        name="startDate"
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
