import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import {
  useMarkAsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/queries/useNotifications';
import { showErrorToast } from '../../store/toastStore';
import { NotificationRow } from './NotificationRow';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const { mutate: markAsRead } = useMarkAsRead();

  return (
    <StackScreen
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0
          ? t('notifications.unreadCount', { count: unreadCount })
          : undefined
      }
      actions={
        unreadCount > 0 && (
          <TextLink
            color="text"
            label={t('notifications.markAllAsRead')}
            onPress={() => markAsRead(null, { onError: showErrorToast })}
          />
        )
      }
    >
      <QueryBoundary
        query={notificationsQuery}
        renderFallback={renderInNarrowScrollView}
      >
        {notifications => (
          <ScreenList
            isNarrow
            items={notifications}
            pagination={notificationsQuery}
            getKey={notification => notification.id}
            renderRow={notification => (
              <NotificationRow notification={notification} />
            )}
            emptyState={
              <EmptyState
                icon={Bell}
                title={t('notifications.empty')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
