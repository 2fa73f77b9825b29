import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLayout } from '../../hooks/useLayout';
import type { AssignmentReadiness } from '../../services/api/schema';
import { sizes, spacing, useTheme } from '../../theme';

const MAX_AVATAR_COUNT = 3;
const GROUPS = [
  { key: 'notStarted', tone: 'red' },
  { key: 'inProgress', tone: 'amber' },
] as const;

/** Counts the students who have not started and those in progress. It opens both lists. */
export function UnfinishedStudents({
  readiness,
}: {
  readiness: AssignmentReadiness;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const sheet = useDisclosure();
  const { title, classId } = readiness.assignment;
  const groups = GROUPS.map(({ key, tone }) => ({
    key,
    tone,
    students: readiness[key],
    label: t(`readiness.${key}Count`, { count: readiness[key].length }),
  })).filter(group => group.students.length > 0);

  function openStudent(studentId: string): void {
    sheet.close();
    navigation.navigate('StudentReport', { studentId, classId });
  }

  return (
    <>
      <Touchable onPress={sheet.open} style={styles.summary}>
        {!hasLargeText &&
          groups
            .flatMap(group => group.students)
            .slice(0, MAX_AVATAR_COUNT)
            .map(student => (
              <Avatar key={student.id} name={student.displayName} />
            ))}
        <View style={styles.counts}>
          {groups.map(({ key, label }) => (
            <Text key={key} variant="caption" color="secondaryText">
              {label}
            </Text>
          ))}
        </View>
        <ChevronRight size={sizes.icon} color={colors.secondaryText} />
      </Touchable>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('readiness.unfinished')}
        subtitle={title}
      >
        {groups.map(({ key, tone, label, students }) => (
          <View key={key}>
            <View accessible role="heading" style={styles.heading}>
              <Badge label={label} tone={tone} />
            </View>
            {students.map(({ id, displayName }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName} />}
                title={displayName}
                onPress={() => openStudent(id)}
              />
            ))}
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  counts: { flex: 1, marginLeft: spacing.xs },
  heading: { alignItems: 'flex-start', marginTop: spacing.sm },
});
