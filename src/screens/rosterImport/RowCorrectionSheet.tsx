import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/FormSheet';
import { FormSuggestionField } from '../../components/FormSuggestionField';
import { useRosterClasses } from '../../hooks/queries/useRosterClasses';
import type { PreviewRow, RowCorrection } from '../../services/api/schema';
import { labelSchema } from '../roster/formValues';
import { MemberFields } from '../roster/MemberFields';
import { buildMemberSave, memberFormSchema } from '../roster/memberForm';
import { useGrantableRoles } from '../roster/useGrantableRoles';
import { describeRowErrors, findRowRole } from './rowText';

const correctionSchema = memberFormSchema.safeExtend({
  classCode: labelSchema,
});

interface RowCorrectionSheetProps {
  row: PreviewRow;
  onSave: (correction: RowCorrection) => void;
  onClose: () => void;
}

export function RowCorrectionSheet({
  row,
  onSave,
  onClose,
}: RowCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const roles = useGrantableRoles();
  const classes = useRosterClasses().data;
  const form = useForm<z.infer<typeof correctionSchema>>({
    resolver: zodResolver(correctionSchema),
    defaultValues: {
      displayName: row.name,
      role: findRowRole(row),
      email: row.email,
      hasNoEmail: row.email === '' && !row.errors.includes('missingEmail'),
      externalId: row.externalId,
      classCode: row.classCode,
    },
  });

  const submitForm = form.handleSubmit(values => {
    const { displayName, email, role, externalId } = buildMemberSave(values);
    onSave({
      lineNumber: row.lineNumber,
      name: displayName,
      email: email ?? '',
      role,
      externalId: externalId ?? '',
      classCode: values.classCode,
    });
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('rosterImport.line', { lineNumber: row.lineNumber })}
      subtitle={t('rosterImport.correction.hint')}
      submitLabel={t('rosterImport.apply')}
      isDirty={form.formState.isDirty}
      onSubmit={submitForm}
    >
      {row.errors.length > 0 && <Banner message={describeRowErrors(row)} />}
      <FormProvider {...form}>
        <MemberFields roles={roles} />
      </FormProvider>
      <FormSuggestionField
        control={form.control}
        name="classCode"
        label={t('roster.fields.classCode')}
        suggestions={classes?.map(schoolClass => schoolClass.code)}
      />
    </FormSheet>
  );
}
