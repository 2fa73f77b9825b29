import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { useAssignment } from '../../hooks/queries/useAssignments';
import type { MainScreenProps } from '../../navigation/types';
import { findIncompleteActivity } from '../../utils/activityProgress';
import { AssignmentDownloadCard } from '../downloads/AssignmentDownloadCard';
import { AssignmentProgressCard } from './AssignmentProgressCard';
import { PlanOutline } from './PlanOutline';

export function AssignmentScreen({
  route,
  navigation,
}: MainScreenProps<'Assignment'>): ReactElement {
  const { t } = useTranslation();
  const { assignmentId } = route.params;
  const assignmentQuery = useAssignment(assignmentId);
  const { data } = assignmentQuery;
  const incompleteActivity = data && findIncompleteActivity(data);

  function openActivity(activityId: string): void {
    navigation.navigate('ActivityViewer', { assignmentId, activityId });
  }

  return (
    <StackScreen
      title={data?.title ?? t('study.screenTitle')}
      subtitle={data?.schoolClass.name}
      mainAction={
        incompleteActivity && (
          <Button
            variant="accent"
            icon={ArrowRight}
            label={t(
              data.progress.length > 0 ? 'study.continue' : 'study.start',
            )}
            onPress={() => openActivity(incompleteActivity.id)}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary
          query={assignmentQuery}
          skeleton={
            <Panes
              start={<ListSkeleton rowCount={2} />}
              end={<ListSkeleton />}
            />
          }
        >
          {assignment => (
            <PlanOutline
              objectives={assignment.objectives}
              activities={assignment.activities}
              progress={assignment.progress}
              summary={
                <Section title={t('classes.homeActivities')}>
                  <AssignmentProgressCard assignment={assignment} />
                  <AssignmentDownloadCard assignment={assignment} />
                </Section>
              }
              onOpenActivity={openActivity}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </StackScreen>
  );
}
