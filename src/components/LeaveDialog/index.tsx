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
  title: string;
  message: string;
  stayLabel: string;
  leaveLabel?: string;
}

export function LeaveDialog({
  isEnabled,
  stayLabel,
  leaveLabel,
  ...dialogProps
}: LeaveDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      isOpen
      cancelLabel={stayLabel}
      confirmLabel={leaveLabel ?? t('common.autosave.leave')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
