import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActivityTile } from '../../components/ActivityTile';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { SortableList } from '../../components/SortableList';
import { Text } from '../../components/Text';
import type { ActivityType } from '../../services/api/schema';
import { spacing } from '../../theme';
import { ActivityRow } from './ActivityRow';
import { ActivitySheet } from './ActivitySheet';
import { createActivityDraft } from './planDraft';
import type { PlanEditorState } from './usePlanEditor';

const ACTIVITY_TYPES: ActivityType[] = ['video', 'preread'];

export function ActivitiesPane({
  editor,
}: {
  editor: PlanEditorState;
}): ReactElement {
  const { t } = useTranslation();
  const [openActivityId, setOpenActivityId] = useState<string>();
  const { activities } = editor.draft;
  const openActivity = activities.find(({ id }) => id === openActivityId);
  const homeCount = activities.filter(({ phase }) => phase === 'home').length;

  function addActivity(type: ActivityType): void {
    const activity = createActivityDraft(type);
    editor.addActivity(activity);
    setOpenActivityId(activity.id);
  }

  return (
    <>
      <Section
        title={t('planEditor.activities')}
        trailing={
          <Text variant="caption" color="secondaryText">
            {t('planEditor.phaseCounts', {
              homeCount,
              classCount: activities.length - homeCount,
            })}
          </Text>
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
                moveActions={moveActions}
                editor={editor}
                activity={activity}
                onOpen={() => setOpenActivityId(activity.id)}
              />
            )}
          />
        )}
      </Section>
      <Section title={t('planEditor.addActivity')}>
        <Grid minColumnWidth={150}>
          {ACTIVITY_TYPES.map(type => (
            <Card
              key={type}
              onPress={() => addActivity(type)}
              style={styles.typeCard}
            >
              <ActivityTile type={type} />
              <Text variant="label" style={styles.typeName}>
                {t(`common.activityTypes.${type}`)}
              </Text>
            </Card>
          ))}
        </Grid>
      </Section>
      {openActivity && (
        <ActivitySheet
          editor={editor}
          activity={openActivity}
          onClose={() => setOpenActivityId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  typeCard: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  typeName: { flex: 1 },
});
