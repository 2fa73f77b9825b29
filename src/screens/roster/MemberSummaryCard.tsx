import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { MemberDetail } from '../../services/api/schema';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/format';
import { DetailCard } from './DetailCard';
import { RemoveMemberDialog } from './RemoveMemberDialog';

interface MemberSummaryCardProps {
  detail: MemberDetail;
  onRemoved: () => void;
}

export function MemberSummaryCard({
  detail,
  onRemoved,
}: MemberSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removalDialog = useDisclosure();
  const { id, displayName, role, externalId } = detail.member;
  const content = {
    leading: <Avatar name={displayName} size={sizes.button} />,
    title: displayName,
    subtitle: joinDetails(t(`common.roles.${role}`), externalId),
  };

  if (!detail.isEditable) {
    return (
      <DetailCard {...content}>
        <Banner
          tone="neutral"
          icon={Lock}
          message={t('roster.errors.role_not_allowed')}
        />
      </DetailCard>
    );
  }
  const removeAction = {
    label: t('roster.removal.action'),
    icon: UserRoundMinus,
    isDestructive: true,
    onPress: removalDialog.open,
  };
  return (
    <DetailCard
      {...content}
      actions={
        <ActionMenu
          variant="outlined"
          title={displayName}
          actions={[removeAction]}
        />
      }
    >
      <Button
        variant="accent"
        icon={Pencil}
        label={t('roster.editMember')}
        onPress={() =>
          navigation.navigate('MemberEditor', { membershipId: id })
        }
      />
      {removalDialog.isOpen && (
        <RemoveMemberDialog
          detail={detail}
          onClose={removalDialog.close}
          onRemoved={onRemoved}
        />
      )}
    </DetailCard>
  );
}
