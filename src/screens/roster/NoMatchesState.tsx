//AUTO SearchX
export function NoMatchesState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState isCompact icon={SearchX} title={t('roster.noMatches.title')} message={t('roster.noMatches.message')} />;
}
