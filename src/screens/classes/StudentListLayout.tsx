import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CompletionMeter } from '../../components/CompletionMeter';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScreenList } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SplitView } from '../../components/SplitView';
import { useLayout } from '../../hooks/useLayout';
import type {
  ClassCompletion,
  MembershipName,
  StudentCompletion,
} from '../../services/api/schema';
import { getSubjectTone, spacing } from '../../theme';
import { formatPercent } from '../../utils/format';
import { StudentSheet } from './StudentSheet';

interface StudentListLayoutProps {
  /** Of a whole class, or of one assignment. */
  completion: Omit<ClassCompletion, 'assignments'>;
  /** Shown between the list's title and its rows. */
  listHeader?: ReactNode;
  children: ReactNode;
}

/** Shows a virtualised list of students below `children` on a phone, and beside them on a tablet. */
export function StudentListLayout({
  completion: { schoolClass, students, completionPercent },
  listHeader,
  children,
}: StudentListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const [selectedStudent, setSelectedStudent] = useState<MembershipName>();
  const tone = getSubjectTone(schoolClass.subject);

  const header = (
    <Section
      title={t('classes.detail.students')}
      trailing={
        completionPercent !== null && (
          <Badge
            tone={tone}
            label={t('classes.completionPercent', {
              percent: formatPercent(completionPercent),
            })}
          />
        )
      }
    >
      {listHeader}
      {students.length === 0 && (
        <EmptyState
          isCompact
          icon={UsersRound}
          title={t('classes.detail.noStudents')}
          message={t('classes.detail.noStudentsMessage')}
        />
      )}
    </Section>
  );
  const rowProps = {
    getKey: (row: StudentCompletion) => row.student.id,
    renderRow: (row: StudentCompletion) => (
      <ListRow
        leading={<Avatar name={row.student.displayName} />}
        title={row.student.displayName}
        trailing={
          <CompletionMeter percent={row.completionPercent} tone={tone} />
        }
        onPress={() => setSelectedStudent(row.student)}
      />
    ),
  };

  // `children` have the same parent in both layouts, so that their sheets survive a rotation.
  return (
    <SplitView
      secondaryPane={
        <ScreenList {...rowProps} items={students} header={header} />
      }
    >
      <ScreenList
        {...rowProps}
        items={isTablet ? [] : students}
        header={
          <View style={styles.sections}>
            {children}
            {!isTablet && header}
          </View>
        }
      />
      {selectedStudent && (
        <StudentSheet
          schoolClass={schoolClass}
          student={selectedStudent}
          onClose={() => setSelectedStudent(undefined)}
        />
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
});
