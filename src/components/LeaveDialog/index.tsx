import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog';

interface LeaveDialogProps {
  /** While true, leaving the screen by any means asks first. */
  isEnabled: boolean;
  title?: string;
  message?: string;
  stayLabel?: string;
  isDestructive?: boolean;
  /** Runs before the prompt, which is skipped if it resolves to true. */
  trySaving?: () => Promise<boolean>;
  onLeave?: () => void;
}

/** Its default texts warn of unsaved changes. */
export function LeaveDialog({
  isEnabled,
  title,
  message,
  stayLabel,
  isDestructive,
  trySaving,
  onLeave,
}: LeaveDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  async function leaveOrAsk(action: NavigationAction): Promise<void> {
    if (trySaving && (await trySaving())) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  }

  usePreventRemove(isEnabled, ({ data }) => void leaveOrAsk(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      isOpen
      isDestructive={isDestructive}
      title={title ?? t('common.autosave.leaveTitle')}
      message={message ?? t('common.autosave.leaveMessage')}
      cancelLabel={stayLabel ?? t('common.autosave.stay')}
      confirmLabel={t('common.autosave.leave')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        onLeave?.();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
