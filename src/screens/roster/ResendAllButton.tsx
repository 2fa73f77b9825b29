import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useResendInvitations } from '../../hooks/queries/useMembers';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MemberSummary } from '../../services/api/schema';
import { showToast } from '../../store/toastStore';
import { useGrantableRoles } from './useGrantableRoles';

export function ResendAllButton({
  members,
}: {
  members: MemberSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const resend = useResendInvitations();
  const roles = useGrantableRoles();
  const membershipIds = members
    .filter(member => roles.includes(member.role))
    .map(member => member.id);

  function resendInvitations(): void {
    resend.mutate(membershipIds, {
      onSuccess: ({ invitationCount }) => {
        dialog.close();
        showToast(t('roster.invitation.resent', { count: invitationCount }));
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Send}
        label={t('roster.invitation.resendAll')}
        isDisabled={membershipIds.length === 0}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('roster.invitation.resendTitle', {
          count: membershipIds.length,
        })}
        message={t('roster.invitation.resendMessage')}
        confirmLabel={t('roster.invitation.resend')}
        isBusy={resend.isPending}
        error={resend.error}
        onConfirm={resendInvitations}
      />
    </>
  );
}
