import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { RichTextField } from '../../components/RichTextField';
import { SuggestionField } from '../../components/SuggestionField';
import { TextField } from '../../components/TextField';
import { useSchoolLabels } from '../../hooks/queries/useClasses';
import { useLayout } from '../../hooks/useLayout';
import { useMembership } from '../../hooks/useSession';
import { MAX_TITLE_LENGTH } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

export function PlanDetailsCard({
  editor,
}: {
  editor: PlanEditorState;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { data: labels } = useSchoolLabels(useMembership().schoolId);
  const { draft, updateDetails } = editor;

  return (
    <Card>
      <TextField
        label={t('planEditor.title')}
        placeholder={t('planEditor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        value={draft.title}
        onChangeText={title => updateDetails({ title })}
      />
      <Columns>
        <SuggestionField
          label={t('common.subject')}
          suggestions={labels?.subjects}
          value={draft.subject}
          onChangeText={subject => updateDetails({ subject })}
        />
        <SuggestionField
          label={t('common.grade')}
          suggestions={labels?.grades}
          value={draft.grade}
          onChangeText={grade => updateDetails({ grade })}
        />
      </Columns>
      <RichTextField
        label={t('planEditor.objectives')}
        placeholder={t('planEditor.objectivesPlaceholder')}
        minHeight={isTablet ? 240 : 100}
        initialHtml={draft.objectives}
        onChangeHtml={objectives => updateDetails({ objectives })}
      />
    </Card>
  );
}
