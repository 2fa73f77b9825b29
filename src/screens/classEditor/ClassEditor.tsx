import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/FormScreen';
import { Panes } from '../../components/Panes';
import { ScreenScrollView } from '../../components/Screen';
import { useSaveClass } from '../../hooks/queries/useRosterClasses';
import type { RosterClassDetail } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { ClassDetailsCard } from './ClassDetailsCard';
import {
  buildClassForm,
  buildClassSave,
  type ClassForm,
  classFormSchema,
} from './classForm';
import { ClassMembersSection } from './ClassMembersSection';
import { TimetableSection } from './TimetableSection';

interface ClassEditorProps {
  /** Undefined for a new class. */
  detail?: RosterClassDetail;
}

export function ClassEditor({ detail }: ClassEditorProps): ReactElement {
  const { t } = useTranslation();
  const saving = useSaveClass(detail?.schoolClass.id);
  // A refetch must not move the baseline from which the member changes are calculated.
  const [defaultValues] = useState(() => buildClassForm(detail));
  const form = useForm({
    resolver: zodResolver(classFormSchema),
    defaultValues,
  });

  async function saveClass(values: ClassForm): Promise<void> {
    const { name } = await saving.mutateAsync(
      buildClassSave(defaultValues, values),
    );
    showToast(t('classEditor.saved', { name }));
  }

  return (
    <FormScreen
      title={t(detail ? 'classEditor.editClass' : 'classEditor.newClass')}
      form={form}
      fieldsByErrorCode={{ class_code_taken: 'code' }}
      onSubmit={saveClass}
    >
      <ScreenScrollView isRefreshable={false}>
        <Panes
          start={
            <>
              <ClassDetailsCard control={form.control} />
              <TimetableSection control={form.control} />
            </>
          }
          end={
            <>
              <ClassMembersSection control={form.control} name="teachers" />
              <ClassMembersSection control={form.control} name="students" />
            </>
          }
        />
      </ScreenScrollView>
    </FormScreen>
  );
}
