//AUTO Send
export function ResendAllButton({ members }: { members: MemberSummary[] }): ReactElement {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const resend = useResendInvitations();
  const roles = useGrantableRoles();
  const membershipIds = members.filter(member => roles.includes(member.role)).map(member => member.id);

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
        title={t('roster.invitation.resendTitle', { count: membershipIds.length })}
        message={t('roster.invitation.resendMessage')}
        confirmLabel={t('roster.invitation.resend')}
        isBusy={resend.isPending}
        error={resend.error}
        onConfirm={resendInvitations}
      />
    </>
  );
}
