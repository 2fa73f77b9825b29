import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/queries/useMembers';
import { isStudent, isTeacher } from '../roster/memberFilters';
import { describeMember, getMemberSearchFields } from '../roster/rowContent';
import { SelectionSection } from '../roster/SelectionSection';
import type { ClassForm } from './classForm';

interface ClassMembersSectionProps {
  control: Control<ClassForm>;
  name: 'teachers' | 'students';
}

export function ClassMembersSection({
  control,
  name,
}: ClassMembersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const membersQuery = useMembers(name === 'teachers' ? isTeacher : isStudent);
  return (
    <SelectionSection
      kind={name}
      emptyMessage={t(`classEditor.${name}.empty`)}
      optionsQuery={membersQuery}
      getSearchFields={getMemberSearchFields}
      describeItem={describeMember}
      selectedItems={field.value}
      onChange={field.onChange}
    />
  );
}
