import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { useGradingQueue } from '../../hooks/queries/useGradebook';
import type { GradingQueueItem } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';

const COLLAPSED_ROW_COUNT = 4;

function GradingQueueRow({ item }: { item: GradingQueueItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schoolClass, assessmentId, toGradeCount, toReleaseCount } = item;
  return (
    <ListRow
      leading={
        <ActivityTile
          type="assessment"
          tone={getSubjectTone(schoolClass.subject)}
        />
      }
      title={item.title}
      subtitle={schoolClass.name}
      trailing={
        toGradeCount > 0 ? (
          <Badge
            tone="amber"
            label={t('gradebook.toGrade', { count: toGradeCount })}
          />
        ) : (
          <Badge
            tone="green"
            label={t('gradebook.toRelease', { count: toReleaseCount })}
          />
        )
      }
      hasChevron={false}
      onPress={() =>
        navigation.navigate('Gradebook', {
          classId: schoolClass.id,
          assessmentId,
        })
      }
    />
  );
}

export function GradingQueueSection(): ReactElement {
  const { t } = useTranslation();
  const query = useGradingQueue();
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  const hasMore = (query.data?.length ?? 0) > rowLimit;
  return (
    <Section
      title={t('gradebook.queue.title')}
      trailing={
        hasMore && (
          <TextLink
            label={t('common.seeAll')}
            onPress={() => setRowLimit(Infinity)}
          />
        )
      }
    >
      <QueryBoundary
        query={query}
        isCompact
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {items =>
          items.length === 0 ? (
            <EmptyState
              isCompact
              icon={ClipboardCheck}
              title={t('gradebook.queue.empty')}
              message={t('gradebook.queue.emptyMessage')}
            />
          ) : (
            <ListCard>
              {items.slice(0, rowLimit).map(item => (
                <GradingQueueRow
                  key={item.schoolClass.id + item.assessmentId}
                  item={item}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
