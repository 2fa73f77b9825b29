import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityTile } from '../../components/ActivityTile';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import type {
  ActivitySummary,
  StudentProgress,
} from '../../services/api/schema';
import { spacing, type Tone } from '../../theme';
import { formatPercent } from '../../utils/format';

interface ActivityCompletionRowProps {
  activity: ActivitySummary;
  students: StudentProgress[];
  tone: Tone;
}

/** Opens the list of the students who have not completed `activity`. */
export function ActivityCompletionRow({
  activity,
  students,
  tone,
}: ActivityCompletionRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const required = students.flatMap(({ student, percentByActivity }) => {
    const percent = percentByActivity[activity.id];
    return percent === undefined ? [] : [{ student, percent }];
  });
  const incomplete = required.filter(({ percent }) => percent < 100);
  const completedCount = required.length - incomplete.length;

  return (
    <>
      <ListRow
        leading={<ActivityTile type={activity.type} />}
        title={activity.title}
        subtitle={
          required.length > 0
            ? t('study.doneCount', {
                completedCount,
                requiredCount: required.length,
              })
            : undefined
        }
        onPress={incomplete.length > 0 ? sheet.open : undefined}
      >
        {required.length > 0 && (
          <View style={styles.bar}>
            <ProgressBar
              label={t('classes.report.completion')}
              percent={(100 * completedCount) / required.length}
              tone={tone}
            />
          </View>
        )}
      </ListRow>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={activity.title}
        subtitle={t('classes.report.incompleteCount', {
          count: incomplete.length,
        })}
      >
        <ListCard>
          {incomplete.map(({ student, percent }) => (
            <ListRow
              key={student.id}
              leading={<Avatar name={student.displayName} />}
              title={student.displayName}
              trailing={
                percent > 0 && (
                  <Badge
                    tone="amber"
                    label={t('viewer.watched', {
                      percent: formatPercent(percent),
                    })}
                  />
                )
              }
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs },
});
