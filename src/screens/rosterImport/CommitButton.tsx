import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import type { ImportSummary } from '../../services/api/schema';

interface CommitButtonProps extends Pick<ButtonProps, 'isBusy' | 'onPress'> {
  summary: ImportSummary;
}

export function CommitButton({
  summary,
  ...buttonProps
}: CommitButtonProps): ReactElement {
  const { t } = useTranslation();
  const count = summary.invitationCount + summary.accessCodeCount;
  const updateCount = summary.newClassMemberCount + summary.newExternalIdCount;
  if (count === 0 && updateCount === 0) {
    return (
      <Button
        {...buttonProps}
        variant="accent"
        isDisabled
        label={t('rosterImport.preview.nothingToImport')}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      variant="accent"
      label={
        count > 0
          ? t('rosterImport.preview.commit', { count })
          : t('rosterImport.preview.updateRoster')
      }
    />
  );
}
