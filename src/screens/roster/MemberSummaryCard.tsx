//AUTO Lock Pencil UserRoundMinus
interface MemberSummaryCardProps {
  detail: MemberDetail;
  onRemoved: () => void;
}

export function MemberSummaryCard({ detail, onRemoved }: MemberSummaryCardProps): ReactElement {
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
        <Banner tone="neutral" icon={Lock} message={t('roster.errors.role_not_allowed')} />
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
    <DetailCard {...content} actions={<ActionMenu variant="outlined" title={displayName} actions={[removeAction]} />}>
      <Button
        variant="accent"
        icon={Pencil}
        label={t('roster.editPerson')}
        onPress={() => navigation.navigate('MemberEditor', { membershipId: id })}
      />
      {removalDialog.isOpen && <RemoveMemberDialog detail={detail} onClose={removalDialog.close} onRemoved={onRemoved} />}
    </DetailCard>
  );
}
