//AUTO Clock
interface PeriodRowProps extends Pick<ListRowProps, 'action' | 'onPress'> {
  period: Period;
}

export function PeriodRow({ period, ...rowProps }: PeriodRowProps): ReactElement {
  const dates = useDateFormatter();
  return (
    <ListRow
      {...rowProps}
      leading={<Tile icon={Clock} tone="teal" />}
      title={formatPeriodTimes(period)}
      subtitle={period.weekdays.map(weekday => formatWeekday(dates, weekday)).join(', ')}
    />
  );
}
