import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RowSection } from '../../components/RowSection';
import { ScreenScrollView } from '../../components/Screen';
import { useMember } from '../../hooks/queries/useMembers';
import { DetailSkeleton } from './DetailSkeleton';
import { canJoinClasses } from './memberFilters';
import { MemberSummaryCard } from './MemberSummaryCard';
import { describeClass } from './rowContent';
import type { SelectionProps } from './selection';
import { SignInSection } from './SignInSection';

interface MemberPaneProps extends Pick<SelectionProps, 'onSelect'> {
  membershipId: string;
  onRemoved: () => void;
}

export function MemberPane({
  membershipId,
  onSelect,
  onRemoved,
}: MemberPaneProps): ReactElement {
  const { t } = useTranslation();
  const memberQuery = useMember(membershipId);
  return (
    <ScreenScrollView isNarrow>
      <QueryBoundary query={memberQuery} skeleton={<DetailSkeleton />}>
        {detail => (
          <>
            <MemberSummaryCard detail={detail} onRemoved={onRemoved} />
            <SignInSection detail={detail} />
            {canJoinClasses(detail.member) && (
              <RowSection
                title={t('roster.tabs.classes.title')}
                emptyMessage={t('roster.member.noClasses')}
              >
                {detail.classes.map(schoolClass => (
                  <ListRow
                    key={schoolClass.id}
                    {...describeClass(schoolClass)}
                    onPress={() =>
                      onSelect({ kind: 'class', id: schoolClass.id })
                    }
                  />
                ))}
              </RowSection>
            )}
          </>
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}
