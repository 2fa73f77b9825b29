import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { createScreenFallback } from '../../components/Screen';
import { useMember } from '../../hooks/queries/useMembers';
import type { MainScreenProps } from '../../navigation/types';
import { MemberEditor } from './MemberEditor';

export function MemberEditorScreen({
  route: { params },
}: MainScreenProps<'MemberEditor'>): ReactElement {
  return 'membershipId' in params ? (
    <ExistingMemberEditor membershipId={params.membershipId} />
  ) : (
    <MemberEditor initialRole={params.role} />
  );
}

function ExistingMemberEditor({
  membershipId,
}: {
  membershipId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary
      query={useMember(membershipId)}
      renderFallback={createScreenFallback(t('roster.editMember'))}
    >
      {detail => (
        <MemberEditor initialRole={detail.member.role} detail={detail} />
      )}
    </QueryBoundary>
  );
}
