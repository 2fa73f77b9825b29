//AUTO FileUp
export function RosterActions({ tab }: { tab: RosterTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const importProps = {
    icon: FileUp,
    label: t('rosterImport.title'),
    onPress: () => navigation.navigate('RosterImport'),
  };
  return (
    <>
      {isTablet ? <Button variant="secondary" {...importProps} /> : <IconButton {...importProps} />}
      <AddButton tab={tab} label={isTablet ? undefined : t('roster.add')} />
    </>
  );
}
