import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { TimetableSlotDetail } from '../../services/api/schema';
import { spacing } from '../../theme';

export function TimetableBadges({
  timetable,
}: {
  timetable: TimetableSlotDetail[];
}): ReactElement | null {
  const dates = useDateFormatter();
  if (timetable.length === 0) {
    return null;
  }
  const labels = timetable.map(({ weekday, startTime }) => {
    const weekdayName = dates.parse().isoWeekday(weekday).format('ddd');
    return `${weekdayName} ${startTime.slice(0, 'HH:mm'.length)}`;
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
