import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/Columns';
import { FormSheet } from '../../components/FormSheet';
import { FormSuggestionField } from '../../components/FormSuggestionField';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSchoolLabels } from '../../hooks/queries/useClasses';
import { useCopyClass } from '../../hooks/queries/useRosterClasses';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import type { RosterClass } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { MAX_LABEL_LENGTH } from '../roster/formValues';
import { classCopySchema } from './classForm';

interface CopyClassSheetProps {
  schoolClass: RosterClass;
  onClose: () => void;
  onCopied: (copy: RosterClass) => void;
}

/** Mount it to open it, so that each use starts with a new form. */
export function CopyClassSheet({
  schoolClass: { id, name, code, grade, term, archivedAt },
  onClose,
  onCopied,
}: CopyClassSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useSchoolLabels(useActiveSchool().id).data;
  const copying = useCopyClass(id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(classCopySchema),
    defaultValues: { code, grade, term: '', archiveOriginal: true },
  });
  const { field: archiveField } = useController({
    control,
    name: 'archiveOriginal',
  });

  const submitForm = handleSubmit(values =>
    copying.mutate(values, {
      onSuccess: copy => {
        showToast(t('classEditor.copy.done', { term: copy.term }));
        onClose();
        onCopied(copy);
      },
    }),
  );

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('classEditor.copy.title')}
      mutation={copying}
      submitLabel={t('classEditor.copy.submit')}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
    >
      <Text color="secondaryText">
        {t('classEditor.copy.message', { name })}
      </Text>
      <FormSuggestionField
        control={control}
        name="term"
        label={t('classEditor.copy.term')}
        hint={term ? t('classEditor.copy.termHint', { term }) : undefined}
        suggestions={labels?.terms}
      />
      <Columns>
        <FormTextField
          control={control}
          name="code"
          label={t('roster.fields.classCode')}
          autoCorrect={false}
          maxLength={MAX_LABEL_LENGTH}
        />
        <FormSuggestionField
          control={control}
          name="grade"
          label={t('common.grade')}
          suggestions={labels?.grades}
        />
      </Columns>
      {!archivedAt && (
        <SwitchRow
          title={t('classEditor.copy.archive')}
          subtitle={t('classEditor.copy.archiveHint')}
          isOn={archiveField.value}
          onChange={archiveField.onChange}
        />
      )}
    </FormSheet>
  );
}
