import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { DrawingPreview } from '../../../components/DrawingView/DrawingPreview';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ListSkeleton } from '../../../components/Skeleton';
import {
  useCoverPage,
  usePastWhiteboards,
} from '../../../hooks/queries/useWhiteboards';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { WhiteboardSummary } from '../../../services/api/schema';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/format';

const COVER_WIDTH = 80;

interface PastSessionListProps {
  /** Without it, the list has the sessions of all the user's classes. */
  classId?: string;
  onSelect: (session: WhiteboardSummary) => void;
}

export function PastSessionList({
  classId,
  onSelect,
}: PastSessionListProps): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = usePastWhiteboards(classId);

  return (
    <QueryBoundary
      query={sessionsQuery}
      isCompact
      skeleton={<ListSkeleton rowCount={2} />}
    >
      {sessions =>
        sessions.length === 0 ? (
          <EmptyState
            isCompact
            icon={Presentation}
            title={t('whiteboard.past.empty')}
            message={t('whiteboard.past.emptyMessage')}
          />
        ) : (
          <>
            <ListCard>
              {sessions.map(session => (
                <PastSessionRow
                  key={session.id}
                  session={session}
                  hasClassName={!classId}
                  onPress={() => onSelect(session)}
                />
              ))}
            </ListCard>
            {sessionsQuery.hasNextPage && (
              <Button
                variant="secondary"
                label={t('whiteboard.past.showOlder')}
                isBusy={sessionsQuery.isFetchingNextPage}
                onPress={sessionsQuery.fetchNextPage}
              />
            )}
          </>
        )
      }
    </QueryBoundary>
  );
}

interface PastSessionRowProps {
  session: WhiteboardSummary;
  hasClassName: boolean;
  onPress: () => void;
}

function PastSessionRow({
  session,
  hasClassName,
  onPress,
}: PastSessionRowProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <ListRow
      leading={
        <DrawingPreview drawing={useCoverPage(session)} style={styles.cover} />
      }
      title={session.title || t('whiteboard.title')}
      subtitle={joinDetails(
        hasClassName && session.schoolClass.name,
        dates.formatRelativeDay(session.startedAt),
        t('whiteboard.pages.count', {
          count: session.contentPageIndexes.length,
        }),
      )}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_WIDTH, borderRadius: spacing.sm },
});
