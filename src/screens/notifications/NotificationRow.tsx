import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useMarkAsRead } from '../../hooks/queries/useNotifications';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { NotificationDetail } from '../../services/api/schema';
import { joinDetails } from '../../utils/format';
import { APPEARANCE_BY_KIND, buildSubjectAction } from './notificationKinds';

export function NotificationRow({
  notification,
}: {
  notification: NotificationDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const { mutate: markAsRead } = useMarkAsRead();
  const { id, kind, subjectTitle, sourceName, createdAt, readAt } =
    notification;

  function openSubject(): void {
    if (!readAt) {
      markAsRead(id);
    }
    navigation.dispatch(buildSubjectAction(notification));
  }

  return (
    <ListRow
      leading={<Tile {...APPEARANCE_BY_KIND[kind]} />}
      title={t(`notifications.messages.${kind}`, { title: subjectTitle })}
      subtitle={joinDetails(dates.formatTimeAgo(createdAt), sourceName)}
      trailing={
        !readAt && <Badge tone="amber" label={t('notifications.unread')} />
      }
      hasChevron={readAt !== null}
      onPress={openSubject}
    />
  );
}
