import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Sheet, type SheetControlProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { useEndSession } from '../../../hooks/queries/useBoardWriter';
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
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={sheetProps.onClose}
      />
      <Button
        variant="destructive"
        label={t('whiteboard.end.action')}
        isBusy={ending.isPending}
        onPress={() => ending.mutate(title)}
      />
    </Columns>
  );

  return (
    <Sheet {...sheetProps} title={t('whiteboard.end.title')} footer={footer}>
      <Text color="secondaryText">{t('whiteboard.end.message')}</Text>
      <TextField
        label={t('whiteboard.end.nameLabel')}
        placeholder={t('whiteboard.title')}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <ErrorBanner error={ending.error} />
    </Sheet>
  );
}
