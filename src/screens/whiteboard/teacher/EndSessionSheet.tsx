import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { type SheetControlProps } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { useEndSession } from '../../../hooks/queries/useWhiteboardWriter';
import type { WhiteboardSummary } from '../../../services/api/schema';

const MAX_TITLE_LENGTH = 200;

interface EndSessionSheetProps extends SheetControlProps {
  session: WhiteboardSummary;
  ending: ReturnType<typeof useEndSession>;
}

export function EndSessionSheet({
  session,
  ending,
  ...sheetProps
}: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(session.title);
  return (
    <ConfirmDialog
      {...sheetProps}
      isDestructive
      title={t('whiteboard.end.title')}
      message={t('whiteboard.end.message')}
      confirmLabel={t('whiteboard.end.action')}
      isBusy={ending.isPending}
      error={ending.error}
      onConfirm={() => ending.mutate(title)}
    >
      <TextField
        label={t('whiteboard.end.nameLabel')}
        placeholder={t('whiteboard.title')}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
    </ConfirmDialog>
  );
}
