import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import type { SheetControlProps } from '../../components/Sheet';
import { useSaveSchool } from '../../hooks/queries/useSchools';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import type { SchoolSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { NAME_INPUT_PROPS, nameSchema } from '../../utils/accountFields';
import { TimeZoneField } from './TimeZoneField';

const schoolSchema = z.object({ name: nameSchema, timezone: z.string() });

interface SchoolSheetProps extends SheetControlProps {
  /** Without it, the sheet adds a school to the group. */
  school?: SchoolSummary;
}

export function SchoolSheet({
  school,
  isOpen,
  onClose,
}: SchoolSheetProps): ReactElement {
  const { t } = useTranslation();
  const activeSchool = useActiveSchool();
  const save = useSaveSchool(school?.id);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(schoolSchema),
    values: {
      name: school?.name ?? '',
      timezone: (school ?? activeSchool).timezone,
    },
  });
  const { value: timeZone, onChange: setTimeZone } = useController({
    control,
    name: 'timezone',
  }).field;

  function resetAndClose(): void {
    reset();
    save.reset();
    onClose();
  }

  function finishSaving({ name }: SchoolSummary): void {
    showToast(t('schools.saved', { name }));
    resetAndClose();
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={resetAndClose}
      isDirty={formState.isDirty}
      title={t(school ? 'schools.details' : 'schools.add')}
      mutation={save}
      onSubmit={handleSubmit(content =>
        save.mutate(content, { onSuccess: finishSaving }),
      )}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('schools.name')}
        {...NAME_INPUT_PROPS}
      />
      <TimeZoneField value={timeZone} onChange={setTimeZone} />
      {school && timeZone !== school.timezone && (
        <Banner tone="amber" message={t('schools.timeZone.changeWarning')} />
      )}
    </FormSheet>
  );
}
