import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ClassTile } from '../../components/ClassTile';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionRow } from '../../components/OptionRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { usePlanAssignments } from '../../hooks/queries/useAssigning';
import { useClasses } from '../../hooks/queries/useClasses';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type {
  AssignmentSummary,
  ClassOverview,
} from '../../services/api/schema';
import { toggleItem } from '../../utils/toggleItem';
import type { AssignmentForm } from './assignmentForm';
import { ChangeDatesSheet } from './ChangeDatesSheet';

interface ClassChecklistProps {
  control: Control<AssignmentForm>;
  planId: string;
}

export function ClassChecklist({
  control,
  planId,
}: ClassChecklistProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const classesQuery = useClasses();
  const { data: assignments = [] } = usePlanAssignments(planId);
  const { field, fieldState } = useController({ control, name: 'classIds' });
  const [editedRow, setEditedRow] = useState<{
    assignment: AssignmentSummary;
    className: string;
  }>();
  const selectedIds = field.value;

  function renderRow({
    schoolClass,
    studentCount,
  }: ClassOverview): ReactElement {
    const assignment = assignments.find(
      ({ classId }) => classId === schoolClass.id,
    );
    const tile = <ClassTile schoolClass={schoolClass} />;
    const isSelected = selectedIds.includes(schoolClass.id);
    // A class selected before `assignments` loaded keeps its checkbox, so that it can be cleared.
    return assignment && !isSelected ? (
      <ListRow
        key={schoolClass.id}
        leading={tile}
        title={schoolClass.name}
        subtitle={t('classes.detail.due', {
          date: dates.formatDate(assignment.dueAt),
        })}
        trailing={
          <Badge tone="green" icon={Check} label={t('assign.assigned')} />
        }
        onPress={() =>
          setEditedRow({ assignment, className: schoolClass.name })
        }
      />
    ) : (
      <OptionRow
        key={schoolClass.id}
        role="checkbox"
        leading={tile}
        title={schoolClass.name}
        subtitle={t('classes.studentCount', { count: studentCount })}
        isSelected={isSelected}
        onPress={() => field.onChange(toggleItem(selectedIds, schoolClass.id))}
      />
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
            <ListCard>{overviews.map(renderRow)}</ListCard>
          )
        }
      </QueryBoundary>
      {editedRow && (
        <ChangeDatesSheet
          assignment={editedRow.assignment}
          subtitle={editedRow.className}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Field>
  );
}
