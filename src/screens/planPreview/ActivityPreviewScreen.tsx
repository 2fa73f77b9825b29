import ArrowRight from 'lucide-react-native/icons/arrow-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import type { MainScreenProps } from '../../navigation/types';
import type { PlanDetail } from '../../services/api/schema';
import { ActivityContent } from '../activityViewer/ActivityContent';
import { hasActivityContent } from '../planEditor/planDraft';
import { PlanBoundary } from './PlanBoundary';

const SKELETON_HEIGHT = 300;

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
        {hasActivityContent(activity) ? (
          <ActivityContent activity={activity} />
        ) : (
          <EmptyState
            icon={NotebookPen}
            title={t('plans.preview.noContent')}
            message={t('plans.preview.noContentMessage')}
          />
        )}
      </StackScreen>
    );
  }

  return (
    <PlanBoundary
      planId={planId}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={SKELETON_HEIGHT} />
        </Skeleton>
      }
    >
      {renderActivity}
    </PlanBoundary>
  );
}
