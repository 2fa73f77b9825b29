import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { formatPeriodTimes, formatWeekday, type Period } from './periods';

interface PeriodRowProps extends Pick<ListRowProps, 'action' | 'onPress'> {
  period: Period;
}

export function PeriodRow({
  period,
  ...rowProps
}: PeriodRowProps): ReactElement {
  const dates = useDateFormatter();
  return (
    <ListRow
      {...rowProps}
      leading={<Tile icon={Clock} tone="teal" />}
      title={formatPeriodTimes(period)}
      subtitle={period.weekdays
        .map(weekday => formatWeekday(dates, weekday))
        .join(', ')}
    />
  );
}
