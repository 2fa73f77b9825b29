import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInNarrowScrollView,
  ScreenList,
  StackScreen,
} from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { useClassAssignments } from '../../hooks/queries/useAssignments';
import { useClassOverview } from '../../hooks/queries/useClasses';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { MainScreenProps } from '../../navigation/types';
import type { AssignmentProgress } from '../../services/api/schema';
import { getSubjectTone } from '../../theme';
import { joinDetails } from '../../utils/format';
import { AssignmentStatusBadge } from '../assignment/AssignmentStatusBadge';
import { LiveWhiteboardButton } from '../whiteboard/LiveWhiteboardButton';
import { TimetableBadges } from './TimetableBadges';

export function StudentClassScreen({
  route,
  navigation,
}: MainScreenProps<'StudentClass'>): ReactElement {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const overview = useClassOverview(route.params.classId);
  const assignmentsQuery = useClassAssignments(route.params.classId);
  const tone = overview && getSubjectTone(overview.schoolClass.subject);

  function renderRow(progress: AssignmentProgress): ReactElement {
    const { assignment, completedCount, requiredCount } = progress;
    return (
      <ListRow
        leading={<Tile icon={NotebookPen} tone={tone} />}
        title={assignment.title}
        subtitle={joinDetails(
          dates.formatRelativeDay(assignment.startDate),
          requiredCount > 0 &&
            t('study.doneCount', { completedCount, requiredCount }),
        )}
        trailing={<AssignmentStatusBadge {...progress} />}
        hasChevron={requiredCount === 0}
        onPress={() =>
          navigation.navigate('Assignment', { assignmentId: assignment.id })
        }
      />
    );
  }

  return (
    <StackScreen
      title={overview?.schoolClass.name ?? t('classes.detail.title')}
      mainAction={
        overview && <LiveWhiteboardButton classId={overview.schoolClass.id} />
      }
      subtitle={
        overview &&
        joinDetails(
          ...overview.teachers.map(({ displayName }) => displayName),
          overview.schoolClass.term,
        )
      }
    >
      <QueryBoundary
        query={assignmentsQuery}
        renderFallback={renderInNarrowScrollView}
      >
        {assignments => (
          <ScreenList
            isNarrow
            items={assignments}
            pagination={assignmentsQuery}
            getKey={({ assignment }) => assignment.id}
            renderRow={renderRow}
            header={
              <>
                <TimetableBadges timetable={overview?.timetable ?? []} />
                {assignments.length > 0 && (
                  <Section title={t('study.assignments')} />
                )}
              </>
            }
            emptyState={
              <EmptyState
                icon={NotebookPen}
                title={t('study.noAssignments')}
                message={t('study.noAssignmentsMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
