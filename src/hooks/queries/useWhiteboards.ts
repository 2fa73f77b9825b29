import { useIsFocused } from '@react-navigation/native';
import {
  type UseInfiniteQueryResult,
  useQueries,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '../../services/api/ApiClient';
import type {
  ClassWhiteboard,
  PresenceList,
  WhiteboardDetail,
  WhiteboardPageDetail,
  WhiteboardSummary,
} from '../../services/api/schema';
import { useIsSocketConnected } from '../useIsSocketConnected';
import { useApi, useSession } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { flattenPages, offsetPagination } from './pagination';
import { useInvalidateQuery } from './useInvalidateQuery';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

const LIVE_PREVIEW_INTERVAL_MS = 15_000;
const PAST_PAGE_SIZE = 5;
const PRESENCE_INTERVAL_MS = 3_000;
const ENDED_PAGE_STALE_TIME_MS = 60 * 60_000;

/** A stored answer to "what is live now?" would be wrong more often than right. */
const uncachedOptions = { persister: undefined, staleTime: 0, gcTime: 0 };

const whiteboardKeys = {
  all: ['whiteboards'] as const,
  preview: (sessionId: string) =>
    [...whiteboardKeys.all, 'preview', sessionId] as const,
  live: () => [...whiteboardKeys.all, 'live'] as const,
  ofClass: (classId: string) =>
    [...whiteboardKeys.all, 'class', classId] as const,
  backup: (classId: string) =>
    [...whiteboardKeys.all, 'backup', classId] as const,
  past: (classId: string | undefined) =>
    [...whiteboardKeys.all, 'past', classId] as const,
  detail: (sessionId: string) =>
    [...whiteboardKeys.all, 'detail', sessionId] as const,
  presence: (sessionId: string) =>
    [...whiteboardKeys.all, 'presence', sessionId] as const,
  /** A continued session ends again with other pages, so the key includes the time of its end. */
  page: ({ id, endedAt }: WhiteboardSummary, pageIndex: number) =>
    [...whiteboardKeys.all, 'page', id, endedAt, pageIndex] as const,
};

export function useLiveWhiteboards(): UseQueryResult<WhiteboardSummary[]> {
  const api = useApi();
  const queryKey = whiteboardKeys.live();
  useSocketEvent('session:status', useInvalidateQuery(queryKey));
  return useScreenQuery({
    queryKey,
    queryFn: async () => (await api.get('/live-whiteboard-sessions')).items,
    ...uncachedOptions,
    // It is fetched once per connection. An earlier response could miss a `session:status`.
    enabled: useIsSocketConnected(),
  });
}

export function useClassWhiteboard(
  classId: string,
): UseQueryResult<ClassWhiteboard> {
  const api = useApi();
  const queryKey = whiteboardKeys.ofClass(classId);
  const invalidateQuery = useInvalidateQuery(queryKey);
  useSocketEvent('session:status', invalidateQuery);
  useSocketEvent('connect', invalidateQuery);
  return useScreenQuery({
    queryKey,
    queryFn: () =>
      api.get('/classes/{class_id}/whiteboard', {
        path: { class_id: classId },
      }),
    ...uncachedOptions,
  });
}

/** Finds a session of `classId` whose unsaved operations are stored on this device. */
export function useBackedUpSessionId(
  classId: string,
): UseQueryResult<string | null> {
  const { operationBackup } = useSession().services;
  return useScreenQuery({
    queryKey: whiteboardKeys.backup(classId),
    queryFn: () => operationBackup.findSessionId(classId),
    ...uncachedOptions,
  });
}

/** Lists the ended sessions of `classId`, or of all the user's classes. */
export function usePastWhiteboards(
  classId?: string,
): UseInfiniteQueryResult<WhiteboardSummary[]> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: whiteboardKeys.past(classId),
    queryFn: ({ pageParam }) =>
      api.get('/whiteboard-sessions', {
        query: { classId, offset: pageParam, limit: PAST_PAGE_SIZE },
      }),
    ...offsetPagination,
    select: flattenPages<WhiteboardSummary>,
  });
}

export function useWhiteboard(
  sessionId: string,
): UseQueryResult<WhiteboardDetail> {
  const api = useApi();
  return useScreenQuery({
    queryKey: whiteboardKeys.detail(sessionId),
    queryFn: () =>
      api.get('/whiteboard-sessions/{session_id}', {
        path: { session_id: sessionId },
      }),
  });
}

/** Each page is a cache entry of its own, since a whole session can exceed Android's 2 MB. */
function getPageQueryOptions(
  api: ApiClient,
  session: WhiteboardSummary,
  pageIndex: number,
): UseQueryOptions<WhiteboardPageDetail> {
  return {
    queryKey: whiteboardKeys.page(session, pageIndex),
    queryFn: () =>
      api.get('/whiteboard-sessions/{session_id}/pages/{page_index}', {
        path: { session_id: session.id, page_index: pageIndex },
      }),
    staleTime: ENDED_PAGE_STALE_TIME_MS,
  };
}

export function useWhiteboardPages(
  session: WhiteboardSummary,
  pageIndexes = session.contentPageIndexes,
): UseQueryResult<WhiteboardPageDetail>[] {
  const api = useApi();
  const isFocused = useIsFocused();
  return useQueries({
    queries: pageIndexes.map(pageIndex => ({
      ...getPageQueryOptions(api, session, pageIndex),
      enabled: isFocused,
    })),
  });
}

export function useCoverPage(
  session: WhiteboardSummary,
): WhiteboardPageDetail | undefined {
  const [coverQuery] = useWhiteboardPages(
    session,
    session.contentPageIndexes.slice(0, 1),
  );
  return coverQuery?.data;
}

interface LivePreview {
  session: WhiteboardSummary;
  page: WhiteboardPageDetail;
}

/** Follows a live session's current page from outside its room. */
export function useLivePreview(sessionId: string): UseQueryResult<LivePreview> {
  const api = useApi();
  const path = { session_id: sessionId };
  return useScreenQuery({
    queryKey: whiteboardKeys.preview(sessionId),
    queryFn: async () => {
      const { session } = await api.get('/whiteboard-sessions/{session_id}', {
        path,
      });
      const page = await api.get(
        '/whiteboard-sessions/{session_id}/pages/{page_index}',
        { path: { ...path, page_index: session.currentPage } },
      );
      return { session, page };
    },
    ...uncachedOptions,
    refetchInterval: LIVE_PREVIEW_INTERVAL_MS,
  });
}

export function usePresence(sessionId: string): UseQueryResult<PresenceList> {
  const api = useApi();
  return useScreenQuery({
    queryKey: whiteboardKeys.presence(sessionId),
    queryFn: () =>
      api.get('/whiteboard-sessions/{session_id}/presence', {
        path: { session_id: sessionId },
      }),
    ...uncachedOptions,
    refetchInterval: PRESENCE_INTERVAL_MS,
  });
}
