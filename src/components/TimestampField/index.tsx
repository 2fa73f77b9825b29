import moment from 'moment';
import type { ReactElement } from 'react';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Columns } from '../Columns';
import { DateField } from '../DateField';

interface TimestampFieldProps {
  dateLabel: string;
  timeLabel: string;
  /** An ISO 8601 timestamp, which is shown and entered in the school's time zone. */
  value: string;
  onChange: (value: string) => void;
}

export function TimestampField({
  dateLabel,
  timeLabel,
  value,
  onChange,
}: TimestampFieldProps): ReactElement {
  const dates = useDateFormatter();
  const date = dates.parse(value).format(moment.HTML5_FMT.DATE);
  const time = dates.parse(value).format(moment.HTML5_FMT.TIME);
  return (
    <Columns>
      <DateField
        mode="date"
        label={dateLabel}
        value={date}
        onChange={newDate => onChange(dates.buildTimestamp(newDate, time))}
      />
      <DateField
        mode="time"
        label={timeLabel}
        value={time}
        onChange={newTime => onChange(dates.buildTimestamp(date, newTime))}
      />
    </Columns>
  );
}
