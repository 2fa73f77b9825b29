//AUTO
interface MemberRowProps extends Pick<SelectionProps, 'onSelect'> {
  member: MemberSummary;
  showsRole?: boolean;
}

export function MemberRow({ member, showsRole = false, onSelect }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const content = describeMember(member);
  return (
    <ListRow
      {...content}
      subtitle={joinDetails(showsRole && t(`common.roles.${member.role}`), content.subtitle)}
      trailing={isInvited(member) && <Badge tone="amber" label={t('roster.member.invited')} />}
      hasChevron={!isInvited(member)}
      onPress={() => onSelect({ kind: 'member', id: member.id })}
    />
  );
}
