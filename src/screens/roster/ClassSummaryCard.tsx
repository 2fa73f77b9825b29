import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useClassArchiving } from '../../hooks/queries/useRosterClasses';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ApiError } from '../../services/api/ApiError';
import type { RosterClass } from '../../services/api/schema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { PrintAccessCodesButton } from '../accessCodes/PrintAccessCodesButton';
import { CopyClassSheet } from '../classEditor/CopyClassSheet';
import { DetailCard } from './DetailCard';
import { describeClass } from './rowContent';
import type { SelectionProps } from './selection';

interface ClassSummaryCardProps extends Pick<SelectionProps, 'onSelect'> {
  schoolClass: RosterClass;
}

export function ClassSummaryCard({
  schoolClass,
  onSelect,
}: ClassSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const copySheet = useDisclosure();
  const archiveDialog = useDisclosure();
  const { id: classId, name, archivedAt } = schoolClass;
  const archiving = useClassArchiving(classId, 'archive');
  const restoring = useClassArchiving(classId, 'restore');

  function showRestoreError(error: Error): void {
    if (error instanceof ApiError && error.code === 'class_code_taken') {
      showToast(t('roster.class.restoreConflict'), 'error');
    } else {
      showErrorToast(error);
    }
  }

  const menu = (
    <ActionMenu
      variant="outlined"
      title={name}
      actions={[
        {
          label: t('classEditor.copy.title'),
          icon: Copy,
          onPress: copySheet.open,
        },
        !archivedAt && {
          label: t('roster.class.archive'),
          icon: Archive,
          onPress: archiveDialog.open,
        },
      ]}
    />
  );

  return (
    <DetailCard {...describeClass(schoolClass)} actions={menu}>
      {archivedAt ? (
        <>
          <Banner
            tone="neutral"
            icon={Archive}
            message={t('roster.class.archivedOn', {
              date: dates.formatDate(archivedAt),
            })}
          />
          <Button
            variant="secondary"
            icon={ArchiveRestore}
            label={t('roster.class.restore')}
            isBusy={restoring.isPending}
            onPress={() =>
              restoring.mutate(undefined, { onError: showRestoreError })
            }
          />
        </>
      ) : (
        <>
          <Button
            variant="accent"
            icon={Pencil}
            label={t('classEditor.editClass')}
            onPress={() => navigation.navigate('ClassEditor', { classId })}
          />
          <PrintAccessCodesButton classId={classId} />
        </>
      )}
      <ConfirmDialog
        isOpen={archiveDialog.isOpen}
        onClose={archiveDialog.close}
        title={t('roster.class.archiveTitle', { name })}
        message={t('roster.class.archiveMessage')}
        confirmLabel={t('roster.class.archive')}
        isBusy={archiving.isPending}
        error={archiving.error}
        onConfirm={() =>
          archiving.mutate(undefined, { onSuccess: archiveDialog.close })
        }
      />
      {copySheet.isOpen && (
        <CopyClassSheet
          schoolClass={schoolClass}
          onClose={copySheet.close}
          onCopied={copy => onSelect({ kind: 'class', id: copy.id })}
        />
      )}
    </DetailCard>
  );
}
