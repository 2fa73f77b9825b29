import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Tile } from '../../components/Tile';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { formatTimeRange, formatWeekday, type SlotGroup } from './slotGroups';

interface SlotGroupRowProps extends Pick<ListRowProps, 'action' | 'onPress'> {
  slotGroup: SlotGroup;
}

export function SlotGroupRow({
  slotGroup,
  ...rowProps
}: SlotGroupRowProps): ReactElement {
  const dates = useDateFormatter();
  return (
    <ListRow
      {...rowProps}
      leading={<Tile icon={Clock} tone="teal" />}
      title={formatTimeRange(slotGroup)}
      subtitle={slotGroup.weekdays
        .map(weekday => formatWeekday(dates, weekday))
        .join(', ')}
    />
  );
}
