import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveDialog } from '../../components/LeaveDialog';

export function UnsavedChangesDialog({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <LeaveDialog
      isEnabled={hasChanges}
      title={t('common.autosave.leaveTitle')}
      message={t('common.autosave.leaveMessage')}
      stayLabel={t('common.autosave.stay')}
    />
  );
}
