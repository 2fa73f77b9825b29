import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useResendInvitations } from '../../hooks/queries/useMembers';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { MemberDetail } from '../../services/api/schema';
import { showErrorToast, showToast } from '../../store/toastStore';
import { spacing } from '../../theme';

interface InvitationRowProps {
  email: string;
  detail: MemberDetail;
}

export function InvitationRow({
  email,
  detail: { member, invitation, isEditable },
}: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const resend = useResendInvitations();

  function resendInvitation(): void {
    resend.mutate([member.id], {
      onSuccess: ({ invitationCount }) =>
        showToast(t('roster.invitation.resent', { count: invitationCount })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListRow
        leading={<Tile icon={Mail} tone={invitation ? 'amber' : 'red'} />}
        title={
          invitation
            ? t('roster.invitation.sent', {
                time: dates.formatTimeAgo(invitation.createdAt),
              })
            : t('roster.invitation.expired')
        }
        subtitle={email}
      >
        {invitation && (
          <Text variant="caption" color="secondaryText">
            {t('roster.invitation.validUntil', {
              date: dates.formatDate(invitation.expiresAt),
            })}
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
