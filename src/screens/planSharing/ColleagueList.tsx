import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { fetchNextPage } from '../../hooks/queries/pagination';
import { useColleagues } from '../../hooks/queries/usePlanShares';
import type {
  Colleague,
  PlanShareChange,
  PlanShareDetail,
} from '../../services/api/schema';
import { spacing } from '../../theme';
import { ColleagueRow } from './ColleagueRow';

interface ColleagueListProps {
  search: string;
  shares: PlanShareDetail[];
  /** Unsaved changes, which take precedence over `shares`. */
  changes: PlanShareChange[];
  isInLibrary: boolean;
  header: ReactElement | null;
  onChange: (change: PlanShareChange) => void;
}

function listRecipientsFirst(
  colleagues: Colleague[],
  shares: PlanShareDetail[],
): Colleague[] {
  const recipientIds = new Set(shares.map(({ toId }) => toId));
  return [
    ...shares.map(({ recipient }) => recipient),
    ...colleagues.filter(({ id }) => !recipientIds.has(id)),
  ];
}

export function ColleagueList({
  search,
  shares,
  changes,
  isInLibrary,
  header,
  onChange,
}: ColleagueListProps): ReactElement {
  const { t } = useTranslation();
  const colleaguesQuery = useColleagues(search);
  const permissionsById = new Map(
    [...shares, ...changes].map(({ toId, permission }) => [toId, permission]),
  );

  return (
    <QueryBoundary isCompact query={colleaguesQuery}>
      {colleagues => (
        <FlatList
          keyboardShouldPersistTaps="handled"
          data={
            search === '' ? listRecipientsFirst(colleagues, shares) : colleagues
          }
          renderItem={({ item }) => (
            <ColleagueRow
              colleague={item}
              isInLibrary={isInLibrary}
              permission={permissionsById.get(item.id) ?? null}
              onChange={permission => onChange({ toId: item.id, permission })}
            />
          )}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon={UsersRound}
              title={t('plans.sharing.noColleagues')}
              message={t(
                search === ''
                  ? 'plans.sharing.noColleaguesMessage'
                  : 'plans.sharing.noMatchesMessage',
              )}
            />
          }
          onEndReached={() => fetchNextPage(colleaguesQuery)}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
});
