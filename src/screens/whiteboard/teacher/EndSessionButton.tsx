import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useLayout } from '../../../hooks/useLayout';

export function EndSessionButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isShort, hasLargeText } = useLayout();
  return (
    <Button
      variant="destructive"
      label={t(
        isShort || hasLargeText
          ? 'whiteboard.end.shortAction'
          : 'whiteboard.end.action',
      )}
      onPress={onPress}
    />
  );
}
