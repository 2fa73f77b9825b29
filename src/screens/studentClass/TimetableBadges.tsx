import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { TimetableSlotDetail } from '../../services/api/schema';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

export function TimetableBadges({
  timetable,
}: {
  timetable: TimetableSlotDetail[];
}): ReactElement | null {
  const dates = useDateFormatter();
  if (timetable.length === 0) {
    return null;
  }
  const startTimes = new Set(timetable.map(slot => slot.startTime));
  const labels = [...startTimes].map(startTime => {
    const weekdayNames = timetable
      .filter(slot => slot.startTime === startTime)
      .map(slot => dates.parse().isoWeekday(slot.weekday).format('ddd'));
    return joinDetails(
      weekdayNames.join(' '),
      startTime.slice(0, 'HH:mm'.length),
    );
  });
  return (
    <View style={styles.badges}>
      {labels.map(label => (
        <Badge key={label} icon={Clock} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.xl,
  },
});
