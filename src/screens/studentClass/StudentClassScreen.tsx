import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import {
  renderInScrollView,
  ScreenList,
  ScreenScrollView,
  StackScreen,
} from '../../components/Screen';
import { Section } from '../../components/Section';
import { SplitView } from '../../components/SplitView';
import { useClassAssignments } from '../../hooks/queries/useAssignments';
import { useClassOverview } from '../../hooks/queries/useClasses';
import { useLayout } from '../../hooks/useLayout';
import type { MainScreenProps } from '../../navigation/types';
import { getSubjectTone, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { LiveWhiteboardButton } from '../whiteboard/LiveWhiteboardButton';
import { AssignmentRow } from './AssignmentRow';
import { TeachersSection } from './TeachersSection';
import { TimetableSection } from './TimetableSection';

export function StudentClassScreen({
  route,
}: MainScreenProps<'StudentClass'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { classId } = route.params;
  const {
    schoolClass,
    teachers = [],
    timetable = [],
  } = useClassOverview(classId) ?? {};
  const assignmentsQuery = useClassAssignments(classId);
  const tone = schoolClass && getSubjectTone(schoolClass.subject);
  const teacherNames = teachers.map(({ displayName }) => displayName);

  return (
    <StackScreen
      title={schoolClass?.name ?? t('classes.detail.title')}
      subtitle={joinDetails(
        !isTablet && teacherNames.join(', '),
        schoolClass?.term,
      )}
      mainAction={schoolClass && <LiveWhiteboardButton classId={classId} />}
    >
      <SplitView
        secondaryPane={
          <ScreenScrollView>
            <TimetableSection timetable={timetable} />
            <TeachersSection teachers={teachers} />
          </ScreenScrollView>
        }
      >
        <QueryBoundary
          query={assignmentsQuery}
          renderFallback={renderInScrollView}
        >
          {assignments => (
            <ScreenList
              items={assignments}
              pagination={assignmentsQuery}
              getKey={({ assignment }) => assignment.id}
              renderRow={progress => (
                <AssignmentRow progress={progress} tone={tone} />
              )}
              header={
                <View style={styles.header}>
                  {!isTablet && <TimetableSection timetable={timetable} />}
                  {assignments.length > 0 && (
                    <Section title={t('study.assignments')} />
                  )}
                </View>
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
      </SplitView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
});
