import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthHeading } from '../../components/AuthLayout/AuthHeading';
import { SubmitButton } from '../../components/SubmitButton';
import { useAcceptInvitations } from '../../hooks/queries/useAccount';

interface InvitationPromptProps {
  membershipId: string;
  schoolName: string | null;
}

export function InvitationPrompt({
  membershipId,
  schoolName,
}: InvitationPromptProps): ReactElement {
  const { t } = useTranslation();
  const acceptance = useAcceptInvitations(membershipId);
  return (
    <>
      <AuthHeading
        icon={School}
        title={t('auth.redemption.existingInvitee.title', {
          school: schoolName,
        })}
        message={t('auth.invitationMessage')}
      />
      <SubmitButton
        label={t('auth.redemption.newInvitee.submit')}
        mutation={acceptance}
        onPress={acceptance.mutate}
      />
    </>
  );
}
