import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SelectField } from '../../components/SelectField';
import { ListSkeleton } from '../../components/Skeleton';
import { useMembers, useRemoveMember } from '../../hooks/queries/useMembers';
import { useMembership } from '../../hooks/useSession';
import type { MemberDetail } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { isInvited, isTeacher } from './memberFilters';

interface RemoveMemberDialogProps {
  detail: MemberDetail;
  onClose: () => void;
  onRemoved: () => void;
}

export function RemoveMemberDialog({
  detail: { member, planCount },
  onClose,
  onRemoved,
}: RemoveMemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useMembership().id === member.id;
  const teachersQuery = useMembers(isTeacher);
  const removal = useRemoveMember(member.id);
  const [planRecipientId, setPlanRecipientId] = useState<string | null>(null);

  function removeMember(): void {
    removal.mutate(
      { planRecipientId },
      {
        onSuccess: () => {
          showToast(t('roster.removal.done', { name: member.displayName }));
          onClose();
          onRemoved();
        },
      },
    );
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      onClose={onClose}
      title={t('roster.removal.title', { name: member.displayName })}
      message={t(
        isSelf ? 'roster.removal.selfMessage' : 'roster.removal.message',
      )}
      confirmLabel={t('common.remove')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={removeMember}
    >
      {planCount > 0 && (
        <QueryBoundary
          isCompact
          query={teachersQuery}
          skeleton={<ListSkeleton rowCount={1} />}
        >
          {teachers => (
            <SelectField
              label={t('roster.removal.transfer', { count: planCount })}
              hint={t('roster.removal.transferHint')}
              emptyLabel={t('roster.removal.nobody')}
              options={teachers
                .filter(
                  teacher => teacher.id !== member.id && !isInvited(teacher),
                )
                .map(teacher => ({
                  value: teacher.id,
                  label: teacher.displayName,
                }))}
              value={planRecipientId}
              onChange={setPlanRecipientId}
            />
          )}
        </QueryBoundary>
      )}
    </ConfirmDialog>
  );
}
