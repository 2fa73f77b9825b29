import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '../../components/Button';
import {
  useAccessCodeHolders,
  usePrintAccessCodes,
} from '../../hooks/queries/useAccessCodes';
import { showErrorToast } from '../../store/toastStore';

interface PrintAccessCodesButtonProps {
  classId: string;
  variant?: ButtonVariant;
}

/** Renders nothing unless a student of the class has an access code. */
export function PrintAccessCodesButton({
  classId,
  variant = 'secondary',
}: PrintAccessCodesButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const count = useAccessCodeHolders(classId).data?.length;
  const printing = usePrintAccessCodes('class', classId);
  if (!count) {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon={Printer}
      label={t('accessCodes.printAll', { count })}
      isBusy={printing.isPending}
      onPress={() => printing.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
