import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/QueryBoundary';
import { renderInScrollView, StackScreen } from '../../components/Screen';
import { useClassCompletion } from '../../hooks/queries/useClasses';
import type { MainScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { ClassAccessCodesLink } from '../accessCodes/ClassAccessCodesLink';
import { GradebookButton } from '../gradebook/GradebookButton';
import { ReadinessSection } from '../readiness/ReadinessSection';
import { LiveWhiteboardButton } from '../whiteboard/LiveWhiteboardButton';
import { PastSessionsSection } from '../whiteboard/replay/PastSessionsSection';
import { AssignmentsSection } from './AssignmentsSection';
import { ClassDetailSkeleton } from './ClassDetailSkeleton';
import { StudentListLayout } from './StudentListLayout';

export function ClassDetailScreen({
  route,
}: MainScreenProps<'ClassDetail'>): ReactElement {
  const { t } = useTranslation();
  const completionQuery = useClassCompletion(route.params.classId);
  const { data } = completionQuery;

  return (
    <StackScreen
      title={data?.schoolClass.name ?? t('classes.detail.title')}
      subtitle={
        data &&
        joinDetails(
          t('classes.studentCount', { count: data.students.length }),
          data.schoolClass.term,
        )
      }
      mainAction={
        data && <LiveWhiteboardButton classId={data.schoolClass.id} />
      }
      actions={data && <GradebookButton classId={data.schoolClass.id} />}
    >
      <QueryBoundary
        query={completionQuery}
        skeleton={<ClassDetailSkeleton />}
        renderFallback={renderInScrollView}
      >
        {completion => (
          <StudentListLayout
            completion={completion}
            listHeader={
              <ClassAccessCodesLink
                classId={completion.schoolClass.id}
                className={completion.schoolClass.name}
              />
            }
          >
            {completion.assignments.length > 0 && (
              <ReadinessSection schoolClass={completion.schoolClass} />
            )}
            <AssignmentsSection completion={completion} />
            <PastSessionsSection classId={completion.schoolClass.id} />
          </StudentListLayout>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
