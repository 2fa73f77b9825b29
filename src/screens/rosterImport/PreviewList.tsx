//AUTO CircleCheck
type RowFilter = 'all' | 'rejected';

export function PreviewList(props: PreviewProps): ReactElement {
  const { preview, options, onChange } = props;
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [filter, setFilter] = useState<RowFilter>('all');
  const [editedRow, setEditedRow] = useState<PreviewRow>();
  const rowsByFilter = {
    all: preview.rows,
    rejected: preview.rows.filter(row => row.outcome === 'rejected'),
  };

  function saveCorrection(correction: RowCorrection): void {
    const others = options.corrections?.filter(other => other.lineNumber !== correction.lineNumber) ?? [];
    onChange({ corrections: [...others, correction] });
    setEditedRow(undefined);
  }

  const overview = (
    <View style={styles.stack}>
      <SummaryCard summary={preview.summary} />
      <Resolutions {...props} />
      <FileSettings {...props} />
    </View>
  );
  const header = (
    <View style={styles.stack}>
      {!isTablet && overview}
      <ChipTabs
        options={(['all', 'rejected'] as const).map(value => ({
          value,
          label: t(`rosterImport.preview.filters.${value}`, { count: rowsByFilter[value].length }),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <SplitView secondaryPane={<ScreenScrollView isRefreshable={false}>{overview}</ScreenScrollView>}>
      <ScreenList
        isRefreshable={false}
        header={header}
        items={rowsByFilter[filter]}
        getKey={row => String(row.lineNumber)}
        renderRow={row => <PreviewListRow row={row} onPress={() => setEditedRow(row)} />}
        emptyState={
          <EmptyState isCompact icon={CircleCheck} title={t('rosterImport.preview.noErrors')} message={t('rosterImport.preview.noErrorsMessage')} />
        }
      />
      {editedRow && <RowCorrectionSheet row={editedRow} onSave={saveCorrection} onClose={() => setEditedRow(undefined)} />}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
