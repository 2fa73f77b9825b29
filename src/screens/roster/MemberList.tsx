//AUTO MailCheck UsersRound
const FILTERS_BY_TAB = {
  teachers: isTeacher,
  students: isStudent,
  staff: isOtherStaff,
  invited: isInvited,
};

interface MemberListProps extends SelectionProps {
  tab: MemberTab;
}

export function MemberList({ tab, selectedId, onSelect }: MemberListProps): ReactElement {
  const membersQuery = useMembers(FILTERS_BY_TAB[tab]);
  const isInvitedTab = tab === 'invited';
  return (
    <QueryBoundary query={membersQuery} renderFallback={renderInScrollView}>
      {members => (
        <SearchableList
          tab={tab}
          items={members}
          getSearchFields={getMemberSearchFields}
          selectedId={selectedId}
          renderRow={member => <MemberRow member={member} showsRole={isInvitedTab || tab === 'staff'} onSelect={onSelect} />}
          emptyIcon={isInvitedTab ? MailCheck : UsersRound}
          header={isInvitedTab ? <ResendAllButton members={members} /> : undefined}
        />
      )}
    </QueryBoundary>
  );
}
