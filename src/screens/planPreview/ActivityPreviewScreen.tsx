import ArrowRight from 'lucide-react-native/icons/arrow-right';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import type { MainScreenProps } from '../../navigation/types';
import type { PlanDetail } from '../../services/api/schema';
import { ActivityContent } from '../activityViewer/ActivityContent';
import { PlanBoundary } from './PlanBoundary';

export function ActivityPreviewScreen({
  route,
  navigation,
}: MainScreenProps<'ActivityPreview'>): ReactElement {
  const { t } = useTranslation();
  const { planId, activityId } = route.params;

  function renderActivity({ title, activities }: PlanDetail): ReactElement {
    const index = activities.findIndex(({ id }) => id === activityId);
    const activity = activities[index];
    const nextActivity = activities[index + 1];
    if (!activity) {
      return (
        <StackScreen title={title}>
          <EmptyState
            icon={SearchX}
            title={t('common.states.notFound')}
            message={t('common.errors.not_found')}
          />
        </StackScreen>
      );
    }
    return (
      <StackScreen
        title={activity.title || t('planEditor.untitledActivity')}
        subtitle={title}
        actions={
          <Badge
            label={t('common.position', {
              position: index + 1,
              total: activities.length,
            })}
          />
        }
        mainAction={
          nextActivity ? (
            <Button
              variant="accent"
              icon={ArrowRight}
              label={t('viewer.next')}
              onPress={() =>
                navigation.setParams({ activityId: nextActivity.id })
              }
            />
          ) : (
            <Button
              variant="accent"
              label={t('viewer.finish')}
              onPress={() => navigation.goBack()}
            />
          )
        }
      >
        <ActivityContent activity={activity} />
      </StackScreen>
    );
  }

  return <PlanBoundary planId={planId}>{renderActivity}</PlanBoundary>;
}
