import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Panes } from '../../components/Panes';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, StackScreen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useClassCompletion } from '../../hooks/queries/useClasses';
import type { MainScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { AssignmentsSection } from './AssignmentsSection';
import { StudentsSection } from './StudentsSection';

export function ClassDetailScreen({
  route,
  navigation,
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
        data && (
          <Button
            variant="accent"
            icon={Send}
            label={t('classes.detail.assignPlan')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Plans' })}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary
          query={completionQuery}
          skeleton={
            <Panes
              start={<ListSkeleton rowCount={3} />}
              end={<ListSkeleton rowCount={8} />}
            />
          }
        >
          {completion => (
            <Panes
              start={<AssignmentsSection completion={completion} />}
              end={<StudentsSection completion={completion} />}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </StackScreen>
  );
}
