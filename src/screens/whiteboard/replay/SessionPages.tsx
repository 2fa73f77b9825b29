import Presentation from 'lucide-react-native/icons/presentation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ScreenScrollView } from '../../../components/Screen';
import { useWhiteboardPages } from '../../../hooks/queries/useWhiteboards';
import type { WhiteboardDetail } from '../../../services/api/schema';
import { PageSkeleton } from '../PageSkeleton';
import { PageStrip } from '../PageStrip';
import { PollCard } from '../polls/PollCard';
import { PagePlayer } from './PagePlayer';

interface SessionPagesProps {
  whiteboard: WhiteboardDetail;
  shouldAutoplay: boolean;
}

/** Loads every page at once, which also stores them for offline use. */
export function SessionPages({
  whiteboard: { session, polls },
  shouldAutoplay,
}: SessionPagesProps): ReactElement {
  const { t } = useTranslation();
  const pageQueries = useWhiteboardPages(session);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageQuery = pageQueries[selectedIndex];

  /** A poll that was asked on a page that stayed empty is shown with every page. */
  function renderPolls(pageIndex?: number): ReactElement[] {
    return polls
      .filter(
        poll =>
          poll.counts &&
          (poll.pageIndex === pageIndex ||
            !session.contentPageIndexes.includes(poll.pageIndex)),
      )
      .map(poll => <PollCard key={poll.id} poll={poll} />);
  }

  if (!pageQuery) {
    return (
      <ScreenScrollView isNarrow>
        {renderPolls()}
        <EmptyState
          icon={Presentation}
          title={t('whiteboard.replay.empty')}
          message={t('whiteboard.replay.emptyMessage')}
        />
      </ScreenScrollView>
    );
  }

  const thumbnails = pageQueries.length > 1 && (
    <PageStrip
      pages={pageQueries.map(query => query.data)}
      pageIndex={selectedIndex}
      onSelectPage={setSelectedIndex}
    />
  );

  return (
    <QueryBoundary
      query={pageQuery}
      skeleton={<PageSkeleton />}
      renderFallback={fallback => (
        <ScreenScrollView isNarrow>
          {fallback}
          {thumbnails}
        </ScreenScrollView>
      )}
    >
      {page => (
        <PagePlayer
          page={page}
          shouldAutoplay={shouldAutoplay}
          thumbnails={thumbnails}
          polls={renderPolls(page.index)}
        />
      )}
    </QueryBoundary>
  );
}
