import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Gradebook } from '../../services/api/schema';
import { countReleasable, ReleaseSheet } from './ReleaseSheet';

export function ReleaseButton({
  gradebook,
}: {
  gradebook: Gradebook;
}): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const count = countReleasable(gradebook.columns);
  return (
    <>
      <Button
        variant="accent"
        label={
          count > 0
            ? t('gradebook.release.all', { count })
            : t('gradebook.release.title')
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ReleaseSheet gradebook={gradebook} onClose={sheet.close} />
      )}
    </>
  );
}
