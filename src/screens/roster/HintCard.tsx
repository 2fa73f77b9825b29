//AUTO
/** Stands in for the rows of a section that has none. */
export function HintCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text variant="caption" color="secondaryText">{message}</Text>
    </Card>
  );
}
