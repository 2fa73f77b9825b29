import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClassTile } from '../../components/ClassTile';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { ListCard } from '../../components/ListCard';
import { OptionRow } from '../../components/OptionRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useClasses } from '../../hooks/queries/useClasses';
import type { AssignmentForm } from './assignmentForm';

export function ClassChecklist({
  control,
}: {
  control: Control<AssignmentForm>;
}): ReactElement {
  const { t } = useTranslation();
  const classesQuery = useClasses();
  const { field, fieldState } = useController({ control, name: 'classIds' });
  const selectedIds = field.value;

  function toggleClass(classId: string): void {
    field.onChange(
      selectedIds.includes(classId)
        ? selectedIds.filter(id => id !== classId)
        : [...selectedIds, classId],
    );
  }

  return (
    <Field label={t('assign.classes')} error={fieldState.error?.message}>
      <QueryBoundary isCompact query={classesQuery}>
        {overviews =>
          overviews.length === 0 ? (
            <EmptyState
              isCompact
              icon={UsersRound}
              title={t('classes.empty.title')}
              message={t('classes.empty.message')}
            />
          ) : (
            <ListCard>
              {overviews.map(({ schoolClass, studentCount }) => (
                <OptionRow
                  key={schoolClass.id}
                  role="checkbox"
                  leading={<ClassTile schoolClass={schoolClass} />}
                  title={schoolClass.name}
                  subtitle={t('classes.studentCount', { count: studentCount })}
                  isSelected={selectedIds.includes(schoolClass.id)}
                  onPress={() => toggleClass(schoolClass.id)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Field>
  );
}
