import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import {
  usePrintAccessCodes,
  useReissueAccessCode,
} from '../../hooks/queries/useAccessCodes';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MembershipName } from '../../services/api/schema';

export function AccessCodeActions({
  student,
}: {
  student: MembershipName;
}): ReactElement {
  const { t } = useTranslation();
  const printing = usePrintAccessCodes('student', student.id);
  const reissue = useReissueAccessCode(student.id);
  const dialog = useDisclosure();

  return (
    <>
      <ErrorBanner error={printing.error} />
      {reissue.isSuccess && (
        <Banner
          tone="green"
          icon={RefreshCw}
          message={t('accessCodes.reissued')}
        />
      )}
      <Columns>
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('accessCodes.reissue')}
          onPress={dialog.open}
        />
        <Button
          variant="accent"
          icon={Printer}
          label={t('accessCodes.print')}
          isBusy={printing.isPending}
          onPress={printing.mutate}
        />
      </Columns>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        isDestructive
        title={t('accessCodes.reissueTitle')}
        message={t('accessCodes.reissueMessage', { name: student.displayName })}
        confirmLabel={t('accessCodes.reissueConfirm')}
        isBusy={reissue.isPending}
        error={reissue.error}
        onConfirm={() => reissue.mutate(undefined, { onSuccess: dialog.close })}
      />
    </>
  );
}
