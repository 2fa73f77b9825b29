import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { ClassCompletion } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { CompletionMeter } from './CompletionMeter';

export function StudentsSection({
  completion,
}: {
  completion: ClassCompletion;
}): ReactElement {
  const { t } = useTranslation();
  const tone = getSubjectTone(completion.schoolClass.subject);

  return (
    <Section title={t('classes.detail.students')}>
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
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
