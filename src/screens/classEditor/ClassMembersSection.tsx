//AUTO
interface ClassMembersSectionProps {
  control: Control<ClassForm>;
  name: 'teachers' | 'students';
}

export function ClassMembersSection({ control, name }: ClassMembersSectionProps): ReactElement {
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
