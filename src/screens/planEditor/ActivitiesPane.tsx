import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityTile } from '../../components/ActivityTile';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { SortableList } from '../../components/SortableList';
import { Text } from '../../components/Text';
import { TypeGrid } from '../../components/TypeGrid';
import { ActivityRow } from './ActivityRow';
import {
  ACTIVITY_TYPES,
  type ActivityDraft,
  createActivityDraft,
  MAX_ACTIVITY_COUNT,
} from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

interface ActivitiesPaneProps {
  editor: PlanEditorState;
  onOpenActivity: (activity: ActivityDraft) => void;
}

export function ActivitiesPane({
  editor,
  onOpenActivity,
}: ActivitiesPaneProps): ReactElement {
  const { t } = useTranslation();
  const { activities } = editor.draft;
  const homeCount = activities.filter(({ phase }) => phase === 'home').length;

  return (
    <>
      <Section
        title={t('planEditor.activities')}
        trailing={
          activities.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {t('planEditor.phaseCounts', {
                homeCount,
                classCount: activities.length - homeCount,
              })}
            </Text>
          )
        }
      >
        {activities.length === 0 ? (
          <EmptyState
            isCompact
            icon={ListPlus}
            title={t('planEditor.noActivities')}
            message={t('planEditor.noActivitiesMessage')}
          />
        ) : (
          <SortableList
            items={activities}
            onMove={editor.moveActivity}
            renderRow={(activity, _index, moveActions) => (
              <ActivityRow
                editor={editor}
                activity={activity}
                moveActions={moveActions}
                onOpen={() => onOpenActivity(activity)}
              />
            )}
          />
        )}
      </Section>
      <Section title={t('planEditor.addActivity')}>
        {activities.length < MAX_ACTIVITY_COUNT ? (
          <TypeGrid
            types={ACTIVITY_TYPES}
            getLabel={type => t(`common.activityTypes.${type}`)}
            renderTile={type => <ActivityTile type={type} />}
            onSelect={type => onOpenActivity(createActivityDraft(type))}
          />
        ) : (
          <Banner
            tone="amber"
            message={t('planEditor.activityLimit', {
              limit: MAX_ACTIVITY_COUNT,
            })}
          />
        )}
      </Section>
    </>
  );
}
