import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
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
import { ClassAccessCodesLink } from '../accessCodes/ClassAccessCodesLink';
import { CompletionMeter } from './CompletionMeter';
import { StudentSheet } from './StudentSheet';

export function StudentsSection({
  completion,
}: {
  completion: Omit<ClassCompletion, 'assignments'>;
}): ReactElement {
  const { t } = useTranslation();
  const tone = getSubjectTone(completion.schoolClass.subject);
  const [selectedStudent, setSelectedStudent] = useState<MembershipName>();
  const overallBadge = completion.completionPercent !== null && (
    <Badge
      tone={tone}
      label={t('classes.homeworkDone', {
        percent: formatPercent(completion.completionPercent),
      })}
    />
  );

  return (
    <Section title={t('classes.detail.students')} trailing={overallBadge}>
      <ClassAccessCodesLink
        classId={completion.schoolClass.id}
        className={completion.schoolClass.name}
      />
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
