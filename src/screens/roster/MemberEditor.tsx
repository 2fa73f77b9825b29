import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/FormScreen';
import { ScreenScrollView } from '../../components/Screen';
import { useSaveMember } from '../../hooks/queries/useMembers';
import { useRosterClasses } from '../../hooks/queries/useRosterClasses';
import type {
  ClassSummary,
  MemberDetail,
  Role,
} from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { calculateIdChanges } from './formValues';
import { MemberFields } from './MemberFields';
import { canJoinClasses } from './memberFilters';
import { buildMemberSave, memberFormSchema } from './memberForm';
import { describeClass, getClassSearchFields } from './rowContent';
import { SelectionSection } from './SelectionSection';
import { useGrantableRoles } from './useGrantableRoles';

const editorSchema = memberFormSchema.safeExtend({
  classes: z.array(z.custom<ClassSummary>()),
});

interface MemberEditorProps {
  initialRole: Role;
  /** Undefined for a new member. */
  detail?: MemberDetail;
}

export function MemberEditor({
  initialRole,
  detail,
}: MemberEditorProps): ReactElement {
  const { t } = useTranslation();
  const grantableRoles = useGrantableRoles();
  const classesQuery = useRosterClasses();
  const saving = useSaveMember(detail?.member.id);
  const [defaultValues] = useState({
    displayName: detail?.member.displayName ?? '',
    role: initialRole,
    email: detail?.member.email ?? '',
    hasNoEmail: detail?.member.email === null,
    externalId: detail?.member.externalId ?? '',
    classes: detail?.classes ?? [],
  });
  const form = useForm({ resolver: zodResolver(editorSchema), defaultValues });
  const role = useWatch({ control: form.control, name: 'role' });
  const { field: classesField } = useController({
    control: form.control,
    name: 'classes',
  });

  async function saveMember(
    values: z.infer<typeof editorSchema>,
  ): Promise<void> {
    // The server takes a member out of all classes when its role changes.
    const previousClasses =
      values.role === defaultValues.role ? defaultValues.classes : [];
    const { displayName: name, email } = await saving.mutateAsync({
      ...buildMemberSave(values),
      classes: calculateIdChanges(previousClasses, values.classes),
    });
    const addedMessage = t(
      email ? 'roster.form.invited' : 'roster.form.addedWithAccessCode',
      { name },
    );
    showToast(detail ? t('roster.form.saved') : addedMessage);
  }

  return (
    <FormScreen
      title={t(detail ? 'roster.editMember' : 'roster.addMember')}
      form={form}
      fieldsByErrorCode={{
        member_email_taken: 'email',
        external_id_taken: 'externalId',
      }}
      onSubmit={saveMember}
    >
      <ScreenScrollView isNarrow isRefreshable={false}>
        <Card>
          <MemberFields
            roles={detail?.assignableRoles ?? grantableRoles}
            isEmailLocked={detail?.hasUser}
          />
        </Card>
        {canJoinClasses({ role }) && (
          <SelectionSection
            kind="classes"
            emptyMessage={t('roster.member.noClasses')}
            optionsQuery={classesQuery}
            getSearchFields={getClassSearchFields}
            describeItem={describeClass}
            selectedItems={classesField.value}
            onChange={classesField.onChange}
          />
        )}
      </ScreenScrollView>
    </FormScreen>
  );
}
