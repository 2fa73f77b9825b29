import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useDueActivities } from '../../hooks/queries/useAssignments';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { DueActivity } from '../../services/api/schema';
import { DueActivityRow, getDueActivityKey } from './DueActivityRow';
import { NothingDueState } from './NothingDueState';

interface DueSoonListProps {
  dueActivities: DueActivity[];
  rowCount: number;
}

/** Upcoming activities take up to `rowCount` rows; the latest overdue ones the rest, at least one. */
function DueSoonList({
  dueActivities,
  rowCount,
}: DueSoonListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const isOverdue = ({ dueAt }: DueActivity): boolean =>
    dates.parse(dueAt).isBefore();
  const upcomingRows = dueActivities
    .filter(item => !isOverdue(item))
    .slice(0, rowCount);
  const overdueRows = dueActivities
    .filter(isOverdue)
    .slice(-Math.max(1, rowCount - upcomingRows.length));
  const rows = [...overdueRows, ...upcomingRows];

  return (
    <Section
      title={t('home.dueSoon')}
      trailing={
        dueActivities.length > rows.length && (
          <TextLink
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('DueActivities')}
          />
        )
      }
    >
      <ListCard>
        {rows.map(dueActivity => (
          <DueActivityRow
            key={getDueActivityKey(dueActivity)}
            dueActivity={dueActivity}
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function DueSoonSection(): ReactElement {
  const { t } = useTranslation();
  const dueQuery = useDueActivities();
  const rowCount = useLayout().isTablet ? 6 : 3;

  return (
    <QueryBoundary
      isCompact
      query={dueQuery}
      skeleton={<ListSkeleton rowCount={rowCount} />}
      renderFallback={fallback => (
        <Section title={t('home.dueSoon')}>{fallback}</Section>
      )}
    >
      {dueActivities =>
        dueActivities.length === 0 ? (
          <NothingDueState />
        ) : (
          <DueSoonList dueActivities={dueActivities} rowCount={rowCount} />
        )
      }
    </QueryBoundary>
  );
}
