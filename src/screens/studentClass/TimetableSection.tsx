import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayout } from '../../hooks/useLayout';
import type { TimetableSlotDetail } from '../../services/api/schema';
import { radii, spacing, useTheme } from '../../theme';

interface WeekdayColumnProps {
  weekday: number;
  slots: TimetableSlotDetail[];
}

function WeekdayColumn({ weekday, slots }: WeekdayColumnProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const dates = useDateFormatter();
  const isToday = dates.parse().isoWeekday() === weekday;
  return (
    <View
      accessible
      role="group"
      style={[
        styles.column,
        hasLargeText ? styles.wrappingColumn : styles.equalColumn,
        isToday && { backgroundColor: colors.highlight },
      ]}
    >
      <Text variant="smallLabel">
        {dates.parse().isoWeekday(weekday).format('ddd')}
      </Text>
      {slots.map(({ startTime }) => (
        <Text key={startTime} variant="badge" color="secondaryText">
          {startTime.slice(0, 'HH:mm'.length)}
        </Text>
      ))}
    </View>
  );
}

/** Renders nothing for an empty `timetable`. */
export function TimetableSection({
  timetable,
}: {
  timetable: TimetableSlotDetail[];
}): ReactElement | null {
  const { t } = useTranslation();
  if (timetable.length === 0) {
    return null;
  }
  const weekdays = new Set(timetable.map(slot => slot.weekday));
  return (
    <Section title={t('study.timetable')}>
      <Card style={styles.card}>
        {[...weekdays].map(weekday => (
          <WeekdayColumn
            key={weekday}
            weekday={weekday}
            slots={timetable.filter(slot => slot.weekday === weekday)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  column: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  equalColumn: { flex: 1 },
  wrappingColumn: { width: '33%' },
});
