//AUTO
export function RosterDetailScreen({ navigation, route }: MainScreenProps<'RosterDetail'>): ReactElement {
  const { t } = useTranslation();
  const school = useActiveSchool();
  return (
    <StackScreen title={t(`roster.${route.params.kind}.title`)} subtitle={school.name}>
      <RosterDetail
        selection={route.params}
        onSelect={selection => navigation.push('RosterDetail', selection)}
        onRemoved={() => navigation.goBack()}
      />
    </StackScreen>
  );
}
