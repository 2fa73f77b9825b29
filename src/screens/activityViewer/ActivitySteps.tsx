import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { SegmentBar } from '../../components/SegmentBar';
import type { StudentAssignment } from '../../services/api/schema';
import { spacing, useTheme } from '../../theme';
import { isActivityComplete } from '../../utils/activityProgress';

interface ActivityStepsProps {
  assignment: StudentAssignment;
  activityId: string;
}

/** One segment per activity, and the position or the completion of the open one. */
export function ActivitySteps({
  assignment,
  activityId,
}: ActivityStepsProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { activities } = assignment;
  const number = activities.findIndex(({ id }) => id === activityId) + 1;

  function getSegmentColor(id: string): string {
    if (id === activityId) {
      return colors.accent;
    }
    return isActivityComplete(assignment, id)
      ? tones.green.foreground
      : colors.border;
  }

  return (
    <View style={styles.row}>
      <SegmentBar
        segmentColors={activities.map(({ id }) => getSegmentColor(id))}
        style={styles.segments}
      />
      {isActivityComplete(assignment, activityId) ? (
        <Badge tone="green" icon={Check} label={t('viewer.completed')} />
      ) : (
        number > 0 && (
          <Badge
            label={t('viewer.position', { number, total: activities.length })}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  segments: { flex: 1 },
});
