//AUTO Mail Send
interface InvitationRowProps {
  email: string;
  detail: MemberDetail;
}

export function InvitationRow({ email, detail: { member, invitation, isEditable } }: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const resend = useResendInvitations();

  function resendInvitation(): void {
    resend.mutate([member.id], {
      onSuccess: ({ invitationCount }) => showToast(t('roster.invitation.resent', { count: invitationCount })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListRow
        leading={<Tile icon={Mail} tone={invitation ? 'amber' : 'red'} />}
        title={
          invitation
            ? t('roster.invitation.sent', { time: dates.formatTimeAgo(invitation.createdAt) })
            : t('roster.invitation.expired')
        }
        subtitle={email}
      >
        {invitation && (
          <Text variant="caption" color="secondaryText">
            {t('roster.invitation.validUntil', { date: dates.formatDate(invitation.expiresAt) })}
          </Text>
        )}
      </ListRow>
      {isEditable && (
        <Button
          variant="secondary"
          icon={Send}
          label={t('roster.invitation.resendOne')}
          isBusy={resend.isPending}
          onPress={resendInvitation}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: spacing.lg },
});
