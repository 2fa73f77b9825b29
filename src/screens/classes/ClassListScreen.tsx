import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassCard } from '../../components/ClassCard';
import { ClassGridSkeleton } from '../../components/ClassCard/ClassGridSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScreenScrollView, TabScreen } from '../../components/Screen';
import { useClasses } from '../../hooks/queries/useClasses';
import { useMembership } from '../../hooks/useSession';
import type { ClassOverview } from '../../services/api/schema';

const MIN_COLUMN_WIDTH = 260;

export function ClassListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classesQuery = useClasses();
  const isStudent = useMembership().role === 'student';

  function getBadgeLabel({
    schoolClass,
    teachers,
    studentCount,
  }: ClassOverview): string {
    return isStudent
      ? (teachers[0]?.displayName ?? schoolClass.term)
      : t('classes.studentCount', { count: studentCount });
  }

  return (
    <TabScreen title={t('common.tabs.Classes')}>
      <ScreenScrollView>
        <QueryBoundary
          query={classesQuery}
          skeleton={<ClassGridSkeleton minColumnWidth={MIN_COLUMN_WIDTH} />}
        >
          {overviews =>
            overviews.length === 0 ? (
              <EmptyState
                icon={UsersRound}
                title={t('classes.empty.title')}
                message={t('classes.empty.message')}
              />
            ) : (
              <Grid minColumnWidth={MIN_COLUMN_WIDTH}>
                {overviews.map(overview => (
                  <ClassCard
                    key={overview.schoolClass.id}
                    overview={overview}
                    badgeLabel={getBadgeLabel(overview)}
                    onPress={() =>
                      navigation.navigate(
                        isStudent ? 'StudentClass' : 'ClassDetail',
                        {
                          classId: overview.schoolClass.id,
                        },
                      )
                    }
                  />
                ))}
              </Grid>
            )
          }
        </QueryBoundary>
      </ScreenScrollView>
    </TabScreen>
  );
}
