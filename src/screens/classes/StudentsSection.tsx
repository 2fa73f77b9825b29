import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CompletionMeter } from '../../components/CompletionMeter';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type {
  ClassCompletion,
  MembershipName,
} from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { formatPercent } from '../../utils/format';
import { StudentSheet } from './StudentSheet';

interface StudentsSectionProps {
  /** Of a whole class, or of one assignment. */
  completion: Omit<ClassCompletion, 'assignments'>;
  /** Shown above the list. */
  children?: ReactNode;
}

export function StudentsSection({
  completion,
  children,
}: StudentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const tone = getSubjectTone(completion.schoolClass.subject);
  const [selectedStudent, setSelectedStudent] = useState<MembershipName>();
  const overallBadge = completion.completionPercent !== null && (
    <Badge
      tone={tone}
      label={t('classes.completionPercent', {
        percent: formatPercent(completion.completionPercent),
      })}
    />
  );

  return (
    <Section title={t('classes.detail.students')} trailing={overallBadge}>
      {children}
      {completion.students.length === 0 ? (
        <EmptyState
          isCompact
          icon={UsersRound}
          title={t('classes.detail.noStudents')}
          message={t('classes.detail.noStudentsMessage')}
        />
      ) : (
        <ListCard>
          {completion.students.map(({ student, completionPercent }) => (
            <ListRow
              key={student.id}
              leading={<Avatar name={student.displayName} />}
              title={student.displayName}
              trailing={
                <CompletionMeter percent={completionPercent} tone={tone} />
              }
              onPress={() => setSelectedStudent(student)}
            />
          ))}
        </ListCard>
      )}
      {selectedStudent && (
        <StudentSheet
          schoolClass={completion.schoolClass}
          student={selectedStudent}
          onClose={() => setSelectedStudent(undefined)}
        />
      )}
    </Section>
  );
}
