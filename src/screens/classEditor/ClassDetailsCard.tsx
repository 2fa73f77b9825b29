import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FormSuggestionField } from '../../components/FormSuggestionField';
import { FormTextField } from '../../components/FormTextField';
import { useSchoolLabels } from '../../hooks/queries/useClasses';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { MAX_LABEL_LENGTH } from '../roster/formValues';
import type { ClassForm } from './classForm';

export function ClassDetailsCard({
  control,
}: {
  control: Control<ClassForm>;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useSchoolLabels(useActiveSchool().id).data;
  return (
    <Card>
      <FormTextField
        control={control}
        name="code"
        label={t('roster.fields.classCode')}
        hint={t('classEditor.codeHint')}
        autoCorrect={false}
        maxLength={MAX_LABEL_LENGTH}
      />
      <FormSuggestionField
        control={control}
        name="subject"
        label={t('common.subject')}
        suggestions={labels?.subjects}
      />
      <Columns>
        <FormSuggestionField
          control={control}
          name="grade"
          label={t('common.grade')}
          suggestions={labels?.grades}
        />
        <FormSuggestionField
          control={control}
          name="term"
          label={t('classEditor.term')}
          suggestions={labels?.terms}
        />
      </Columns>
    </Card>
  );
}
