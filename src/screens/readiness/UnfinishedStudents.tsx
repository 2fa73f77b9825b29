import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../hooks/useDisclosure';
import type {
  AssignmentReadiness,
  MembershipName,
} from '../../services/api/schema';
import { sizes, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';

const MAX_AVATAR_COUNT = 3;

/** Counts the students who have not started and those in progress. It opens both lists. */
export function UnfinishedStudents({
  readiness,
}: {
  readiness: AssignmentReadiness;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const { notStarted, inProgress } = readiness;

  return (
    <>
      <Touchable onPress={sheet.open} style={styles.summary}>
        {[...notStarted, ...inProgress]
          .slice(0, MAX_AVATAR_COUNT)
          .map(student => (
            <Avatar key={student.id} name={student.displayName} />
          ))}
        <Text variant="caption" color="secondaryText" style={styles.count}>
          {joinDetails(
            notStarted.length > 0 &&
              t('readiness.notStartedCount', { count: notStarted.length }),
            inProgress.length > 0 &&
              t('readiness.inProgressCount', { count: inProgress.length }),
          )}
        </Text>
        <ChevronRight size={sizes.icon} color={colors.secondaryText} />
      </Touchable>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('readiness.unfinished')}
        subtitle={readiness.assignment.title}
      >
        <StudentGroup title={t('readiness.notStarted')} students={notStarted} />
        <StudentGroup title={t('readiness.inProgress')} students={inProgress} />
      </Sheet>
    </>
  );
}

interface StudentGroupProps {
  title: string;
  students: MembershipName[];
}

function StudentGroup({ title, students }: StudentGroupProps): ReactNode {
  return (
    students.length > 0 && (
      <View>
        <Text role="heading" variant="smallLabel" color="secondaryText">
          {title}
        </Text>
        {students.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  count: { flex: 1, marginLeft: spacing.xs },
});
