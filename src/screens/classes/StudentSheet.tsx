import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { Button } from '../../components/Button';
import { DueBadge } from '../../components/DueBadge';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Sheet } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { useStudentDueActivities } from '../../hooks/queries/useAssignments';
import type { ClassSummary, MembershipName } from '../../services/api/schema';
import { getDueActivityKey } from '../home/DueActivityRow';
import { StudentReportButton } from '../insights/StudentReportButton';

interface StudentSheetProps {
  schoolClass: ClassSummary;
  student: MembershipName;
  onClose: () => void;
}

/** Lists the home activities of `schoolClass` that `student` has not completed. */
export function StudentSheet({
  schoolClass,
  student,
  onClose,
}: StudentSheetProps): ReactElement {
  const { t } = useTranslation();
  const dueQuery = useStudentDueActivities(schoolClass.id, student.id);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={student.displayName}
      subtitle={t('classes.student.incomplete', { name: schoolClass.name })}
      footer={
        <StudentReportButton
          studentId={student.id}
          classId={schoolClass.id}
          onNavigate={onClose}
        />
      }
    >
      <QueryBoundary
        isCompact
        query={dueQuery}
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {dueActivities =>
          dueActivities.length === 0 ? (
            <EmptyState
              isCompact
              icon={Check}
              title={t('home.caughtUp')}
              message={t('classes.student.caughtUpMessage')}
            />
          ) : (
            <ListCard>
              {dueActivities.map(dueActivity => (
                <ListRow
                  key={getDueActivityKey(dueActivity)}
                  leading={<ActivityTile type={dueActivity.activity.type} />}
                  title={dueActivity.activity.title}
                  subtitle={dueActivity.assignment.title}
                  trailing={<DueBadge dueAt={dueActivity.dueAt} />}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
      {dueQuery.hasNextPage && (
        <Button
          variant="secondary"
          label={t('classes.showMore')}
          isBusy={dueQuery.isFetchingNextPage}
          onPress={dueQuery.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
