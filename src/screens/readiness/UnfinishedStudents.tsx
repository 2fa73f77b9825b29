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

const MAX_AVATAR_COUNT = 3;

/** Shows who has not started or, if all have, who has not finished. It opens both lists. */
export function UnfinishedStudents({
  readiness,
}: {
  readiness: AssignmentReadiness;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const group = readiness.notStarted.length > 0 ? 'notStarted' : 'inProgress';

  return (
    <>
      <Touchable onPress={sheet.open} style={styles.summary}>
        {readiness[group].slice(0, MAX_AVATAR_COUNT).map(student => (
          <Avatar key={student.id} name={student.displayName} />
        ))}
        <Text variant="caption" color="secondaryText" style={styles.count}>
          {t(`readiness.${group}Count`, { count: readiness[group].length })}
        </Text>
        <ChevronRight size={sizes.icon} color={colors.secondaryText} />
      </Touchable>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('readiness.unfinished')}
        subtitle={readiness.assignment.title}
      >
        <StudentGroup
          title={t('readiness.notStarted')}
          students={readiness.notStarted}
        />
        <StudentGroup
          title={t('readiness.inProgress')}
          students={readiness.inProgress}
        />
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
