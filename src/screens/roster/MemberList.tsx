import MailCheck from 'lucide-react-native/icons/mail-check';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView } from '../../components/Screen';
import { useMembers } from '../../hooks/queries/useMembers';
import { hasOtherRole, isInvited, isStudent, isTeacher } from './memberFilters';
import { MemberRow } from './MemberRow';
import { ResendAllButton } from './ResendAllButton';
import { getMemberSearchFields } from './rowContent';
import { SearchableList } from './SearchableList';
import { SearchableListSkeleton } from './SearchableListSkeleton';
import type { SelectionProps } from './selection';
import type { MemberTab } from './tabs';
import { UnenrolledAccessCodesRow } from './UnenrolledAccessCodesRow';

const FILTERS_BY_TAB = {
  teachers: isTeacher,
  students: isStudent,
  otherRoles: hasOtherRole,
  invited: isInvited,
};

interface MemberListProps extends SelectionProps {
  tab: MemberTab;
}

export function MemberList({
  tab,
  selectedId,
  onSelect,
}: MemberListProps): ReactElement {
  const membersQuery = useMembers(FILTERS_BY_TAB[tab]);
  const isInvitedTab = tab === 'invited';
  return (
    <QueryBoundary
      query={membersQuery}
      skeleton={<SearchableListSkeleton />}
      renderFallback={renderInScrollView}
    >
      {members => (
        <SearchableList
          tab={tab}
          items={members}
          getSearchFields={getMemberSearchFields}
          renderRow={member => (
            <MemberRow
              member={member}
              showsRole={isInvitedTab || tab === 'otherRoles'}
              isSelected={member.id === selectedId}
              onSelect={onSelect}
            />
          )}
          emptyIcon={isInvitedTab ? MailCheck : UsersRound}
          header={
            <>
              {isInvitedTab && <ResendAllButton members={members} />}
              {tab === 'students' && <UnenrolledAccessCodesRow />}
            </>
          }
        />
      )}
    </QueryBoundary>
  );
}
