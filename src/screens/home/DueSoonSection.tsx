import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useDueActivities } from '../../hooks/queries/useAssignments';
import { useLayout } from '../../hooks/useLayout';
import { DueActivityRow, getDueActivityKey } from './DueActivityRow';
import { NothingDueState } from './NothingDueState';

export function DueSoonSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          <Section
            title={t('home.dueSoon')}
            trailing={
              dueActivities.length > rowCount && (
                <TextLink
                  label={t('common.seeAll')}
                  onPress={() => navigation.navigate('DueActivities')}
                />
              )
            }
          >
            <ListCard>
              {dueActivities.slice(0, rowCount).map(dueActivity => (
                <DueActivityRow
                  key={getDueActivityKey(dueActivity)}
                  dueActivity={dueActivity}
                />
              ))}
            </ListCard>
          </Section>
        )
      }
    </QueryBoundary>
  );
}
