import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';

/** Asks before the screen closes, for as long as it is mounted. */
export function LeaveDialog({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      title={t('whiteboard.leave.title')}
      message={message}
      cancelLabel={t('whiteboard.leave.stay')}
      confirmLabel={t('whiteboard.leave.confirm')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
