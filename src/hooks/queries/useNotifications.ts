import {
  type InfiniteData,
  matchQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  NotificationDetail,
  NotificationPage,
  NotificationToggle,
} from '../../services/api/schema';
import { useApi } from '../useSession';
import { useSocketEvent } from '../useSocketEvent';
import { flattenPages, offsetPagination } from './pagination';
import { attemptKeys } from './useAttempts';
import { useInvalidateQuery } from './useInvalidateQuery';
import { STORED_MEDIA_KEY } from './useMediaFiles';
import { IMPORT_PREVIEW_KEY } from './useRosterImport';
import { useScreenInfiniteQuery, useScreenQuery } from './useScreenQuery';

const notificationKeys = {
  inbox: ['notifications', 'inbox'] as const,
  toggles: ['notifications', 'toggles'] as const,
};

function useInbox<Selected>(
  select: (data: InfiniteData<NotificationPage>) => Selected,
): UseInfiniteQueryResult<Selected> {
  const api = useApi();
  return useScreenInfiniteQuery({
    queryKey: notificationKeys.inbox,
    queryFn: ({ pageParam }) =>
      api.get('/notifications', { query: { offset: pageParam } }),
    ...offsetPagination,
    select,
  });
}

export function useNotifications(): UseInfiniteQueryResult<
  NotificationDetail[]
> {
  return useInbox(flattenPages<NotificationDetail>);
}

export function useUnreadCount(): number {
  return useInbox(({ pages }) => pages[0]?.unreadCount).data ?? 0;
}

/** An attempt has its own event, `attempt:change`. A refetch of the others repeats a file transfer. */
const UNAFFECTED_KEYS = [attemptKeys.all, STORED_MEDIA_KEY, IMPORT_PREVIEW_KEY];

export function useLiveNotifications(): void {
  const queryClient = useQueryClient();
  // A notification announces an assignment, a result or a share, which open screens must show too.
  useSocketEvent('notification:new', () => {
    void queryClient.invalidateQueries({
      predicate: query =>
        !UNAFFECTED_KEYS.some(queryKey => matchQuery({ queryKey }, query)),
    });
  });
  // Events that were sent during a disconnection are not delivered later.
  useSocketEvent('connect', () => {
    void queryClient.refetchQueries(
      { queryKey: notificationKeys.inbox, stale: true },
      { cancelRefetch: false },
    );
  });
}

/** The mutation takes a notification's id, or null for all notifications. */
export function useMarkAsRead(): UseMutationResult<
  undefined,
  Error,
  string | null
> {
  const api = useApi();
  return useMutation({
    mutationFn: notificationId =>
      api.post('/notifications/read', { body: { notificationId } }),
    onSuccess: useInvalidateQuery(notificationKeys.inbox),
  });
}

export function useNotificationToggles(): UseQueryResult<NotificationToggle[]> {
  const api = useApi();
  return useScreenQuery({
    queryKey: notificationKeys.toggles,
    queryFn: async () => (await api.get('/notification-toggles')).items,
  });
}

export function useUpdateNotificationToggle(): UseMutationResult<
  undefined,
  Error,
  NotificationToggle
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.patch('/notification-toggles', { body }),
    onSuccess: (_response, updated) => {
      queryClient.setQueryData<NotificationToggle[]>(
        notificationKeys.toggles,
        toggles =>
          toggles?.map(toggle =>
            toggle.kind === updated.kind && toggle.channel === updated.channel
              ? updated
              : toggle,
          ),
      );
    },
  });
}
