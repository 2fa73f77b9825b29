//AUTO Download FileSpreadsheet FileUp UserRoundPlus
const TEMPLATE_COLUMNS = ['name', 'email', 'role', 'classCode', 'externalId'] as const;

export function ImportIntroduction({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useActiveSchool();
  const templateSharing = useShareImportTemplate();

  return (
    <StackScreen
      title={t('rosterImport.title')}
      subtitle={school.name}
      mainAction={<Button variant="accent" icon={FileUp} label={t('rosterImport.chooseFile')} onPress={onChooseFile} />}
    >
      <ScreenScrollView isRefreshable={false}>
        <Panes
          start={
            <EmptyState isCompact icon={FileSpreadsheet} title={t('rosterImport.introduction.title')} message={t('rosterImport.introduction.message')}>
              <Button
                variant="secondary"
                icon={Download}
                label={t('rosterImport.introduction.template')}
                isBusy={templateSharing.isPending}
                onPress={() => templateSharing.mutate(t('rosterImport.introduction.templateName'), { onError: showErrorToast })}
              />
              <Button
                variant="plain"
                icon={UserRoundPlus}
                label={t('rosterImport.introduction.addOne')}
                onPress={() => navigation.navigate('MemberEditor', { role: 'teacher' })}
              />
            </EmptyState>
          }
          end={
            <Section title={t('rosterImport.introduction.columnsTitle')}>
              <ListCard>
                {TEMPLATE_COLUMNS.map(column => (
                  <ListRow key={column} title={column} subtitle={t(`rosterImport.introduction.columns.${column}`)} />
                ))}
              </ListCard>
            </Section>
          }
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
