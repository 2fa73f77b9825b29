import MailCheck from 'lucide-react-native/icons/mail-check';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MemberDetail } from '../../services/api/schema';
import { AccessCodeSheet } from '../accessCodes/AccessCodeSheet';
import { InvitationRow } from './InvitationRow';

export function SignInSection({
  detail,
}: {
  detail: MemberDetail;
}): ReactElement {
  const { t } = useTranslation();
  const accessCodeSheet = useDisclosure();
  const { member, hasUser, hasAccessCode } = detail;
  return (
    <Section title={t('roster.member.signIn')}>
      <ListCard>
        {member.email !== null && hasUser && (
          <ListRow
            leading={<Tile icon={MailCheck} tone="green" />}
            title={t('roster.member.joined')}
            subtitle={member.email}
          />
        )}
        {member.email !== null && !hasUser && (
          <InvitationRow email={member.email} detail={detail} />
        )}
        {hasAccessCode && (
          <ListRow
            leading={<Tile icon={QrCode} tone="indigo" />}
            title={t('accessCodes.name')}
            subtitle={t('roster.member.accessCodeHint')}
            onPress={accessCodeSheet.open}
          />
        )}
      </ListCard>
      {accessCodeSheet.isOpen && (
        <AccessCodeSheet
          studentId={member.id}
          onClose={accessCodeSheet.close}
        />
      )}
    </Section>
  );
}
