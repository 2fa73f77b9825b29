//AUTO
interface DetailCardProps extends RowContent {
  actions?: ReactNode;
  children?: ReactNode;
}

/** The card that heads a detail pane. */
export function DetailCard({ leading, title, subtitle, actions, children }: DetailCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        {leading}
        <TitleBlock title={title} subtitle={subtitle} />
        {actions}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
